import { datedOn, dayOf } from '@bakinama/core/days';
import { useLocalSearchParams } from 'expo-router';

import type { ContactInBook } from '@/data/contacts/reads';
import { outstandingFor, type EntryKind } from '@/data/entries/kinds';
import { addEntry } from '@/data/entries/writes';
import type { Store } from '@/data/store/store';
import { useContact } from '@/features/contacts/queries';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useWording } from '@/providers/WordingProvider';

import { blankEntry, entryKind, type ValidEntry } from './entry-form';
import { EntryForm } from './EntryForm';
import { useSavedToast } from './use-saved-toast';

interface NewEntryFormProps {
  contact: ContactInBook;
  kind: EntryKind;
}

function NewEntryForm({ contact, kind }: NewEntryFormProps) {
  const { format } = useWording();
  const savedToast = useSavedToast(contact);
  const { id: contactId, balancePaisa } = contact;
  const draftKey = `entry:${contactId}:${kind.purpose}:${kind.type}`;
  const outstanding = format.typedAmount(outstandingFor(kind.type, balancePaisa));

  async function save(store: Store, { amount, paidNow, day, note, photoUrl }: ValidEntry) {
    const now = store.now();
    const when = datedOn(day ?? dayOf(now), now);
    const entry = { contactId, ...kind, ...when, amountPaisa: amount, note, photoUrl };
    return savedToast(await addEntry(store, entry, paidNow ?? 0));
  }

  return (
    <EntryForm
      key={draftKey}
      draftKey={draftKey}
      contact={contact}
      balancePaisa={balancePaisa}
      untouched={blankEntry(kind, kind.purpose === 'writeOff' ? outstanding : '')}
      save={save}
    />
  );
}

export function NewEntryScreen() {
  const { t } = useWording();
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  const query = useContact(id);
  const kind = entryKind.safeParse({ type: 'credit', purpose: 'regular', ...params }).data;
  if (!kind) return <NotFoundScreen />;
  return (
    <RecordScreen title={t('entries.entry')} query={query}>
      {(contact) => <NewEntryForm contact={contact} kind={kind} />}
    </RecordScreen>
  );
}
