import type { ReactNode } from 'react';

import { useStoredDraft } from '@/hooks/use-draft';

import { RecordScreen } from '../shell/RecordScreen';
import { startingValues, type ContactDraft, type TypedContact } from './contact-form';

export interface FormStart {
  draftKey: string;
  defaultValues: ContactDraft;
}

interface WithDraftProps {
  title: string;
  draftKey: string;
  opened: TypedContact;
  children(start: FormStart): ReactNode;
}

/** Opens a contact form with whatever was typed into it before the app last ended. */
export function WithDraft({ title, draftKey, opened, children }: WithDraftProps) {
  const { data: draft, error } = useStoredDraft<ContactDraft>(draftKey);
  const data = draft === undefined ? undefined : startingValues(opened, draft);
  return (
    <RecordScreen title={title} query={{ data, error }}>
      {(defaultValues) => children({ draftKey, defaultValues })}
    </RecordScreen>
  );
}
