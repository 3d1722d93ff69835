import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useDraftKeeper } from '@/hooks/use-draft';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

import { changedFields, contactForm, type ContactDraft } from './contact-form';

/** The contact form's state, which survives a kill and is not left without a question. */
export function useContactForm(draftKey: string, defaultValues: ContactDraft) {
  const form = useForm({ resolver: zodResolver(contactForm), defaultValues });
  const keeper = useDraftKeeper(draftKey, form);
  const hasChanges = useWatch({
    control: form.control,
    compute: (typed) => changedFields(typed).length > 0,
  });
  const allowLeaving = useLeaveGuard(hasChanges, keeper.discard);
  return { form, keeper, hasChanges, allowLeaving };
}
