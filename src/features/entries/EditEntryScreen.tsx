import { useLocalSearchParams } from 'expo-router';

import { editEntry } from '@/data/entries/writes';
import type { Store } from '@/data/store/store';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useWording } from '@/providers/WordingProvider';
import type { Toast } from '@/stores/feedback';

import { changesTo, typedEntry, type ValidEntry } from './entry-form';
import { EntryForm } from './EntryForm';
import { EntryDetail } from './EntryScreen';
import { useEntry, type EntryOfContact } from './queries';
import { useRevisedToast } from './use-entry-actions';

function EditForm({ entry, contact }: EntryOfContact) {
  const { format } = useWording();
  const revisedToast = useRevisedToast(contact);

  async function save(store: Store, values: ValidEntry): Promise<Toast> {
    const balancePaisa = await editEntry(
      store,
      entry.id,
      changesTo(values.original ?? entry, values),
    );
    return revisedToast('changed', entry.id, balancePaisa);
  }

  return (
    <EntryForm
      draftKey={`entry:${entry.id}`}
      contact={contact}
      balancePaisa={contact.balancePaisa - entry.signedPaisa}
      untouched={typedEntry(entry, format)}
      save={save}
    />
  );
}

/** If another phone deletes the entry meanwhile, that shows, and what was typed stays as a draft. */
export function EditEntryScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('entries.entry')} query={useEntry(id)}>
      {(found) =>
        found.entry.invoiceId || found.entry.deleted ? (
          <EntryDetail {...found} />
        ) : (
          <EditForm {...found} />
        )
      }
    </RecordScreen>
  );
}
