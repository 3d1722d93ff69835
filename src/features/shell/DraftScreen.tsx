import type { ReactNode } from 'react';

import { useStoredDraft } from '@/hooks/use-draft';

import { RecordScreen } from './RecordScreen';

interface DraftScreenProps<Typed> {
  title: string;
  draftKey: string;
  /** Renders the form's own `Screen`. The draft is null if there is none. */
  children(draft: Typed | null): ReactNode;
}

/** Stands in for a form until whatever was typed into it before has been read. */
export function DraftScreen<Typed>({ title, draftKey, children }: DraftScreenProps<Typed>) {
  const { data: draft, error } = useStoredDraft<Typed>(draftKey);
  const data = draft === undefined ? undefined : { draft };
  return (
    <RecordScreen title={title} query={{ data, error }}>
      {(stored) => children(stored.draft)}
    </RecordScreen>
  );
}
