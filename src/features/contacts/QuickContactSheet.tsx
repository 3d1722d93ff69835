import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { addContact } from '@/data/contacts/writes';
import type { Contact } from '@/data/schema/ledger';
import { useAskToDiscard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import {
  addLabelKey,
  changedFields,
  contactForm,
  newContactOf,
  newValues,
  type TypedContact,
} from './contact-form';
import { IdentityFields } from './IdentityFields';

export type ChosenContact = Pick<Contact, 'id' | 'name'>;

interface QuickContactSheetProps {
  bookId: string;
  opened: TypedContact;
  /** Gets the new contact, or the existing one that it turned out to be. */
  onChoose(contact: ChosenContact): void;
  onClose(): void;
}

/** Adds a contact to a shop's ledger without leaving the form that needs it. */
export function QuickContactSheet({ bookId, opened, onChoose, onClose }: QuickContactSheetProps) {
  const { t } = useWording();
  const { store } = useSession();
  const askToDiscard = useAskToDiscard();
  const form = useForm({
    resolver: zodResolver(contactForm),
    defaultValues: newValues(opened),
  });

  const [save] = useSubmit(form, async (values) => {
    onChoose({ id: await addContact(store, newContactOf(values, bookId)), name: values.name });
  });

  async function close() {
    if (changedFields(form.getValues()).length === 0 || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(addLabelKey('ledger', opened.role))}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={save} className="flex-1" />}
    >
      <IdentityFields form={form} bookId={bookId} bookKind="ledger" onChoose={onChoose} />
    </Sheet>
  );
}
