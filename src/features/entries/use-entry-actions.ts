import type { ContactInBook } from '@/data/contacts/reads';
import { deleteEntry, restoreEntry } from '@/data/entries/writes';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast, type Toast } from '@/stores/feedback';

import { balanceText } from './phrases';

/** Returns the maker of the toast that follows a change to an entry, with the balance it left. */
export function useRevisedToast({ bookKind }: ContactInBook) {
  const wording = useWording();
  return (what: 'changed' | 'deleted' | 'restored', id: string, balancePaisa: number): Toast => ({
    kind: 'success',
    message: wording.t(`entries.${what}`),
    detail: balanceText(wording, bookKind, balancePaisa),
    subjectId: id,
  });
}

/** Deleting and restoring a contact's entries. Neither asks first, because each undoes the other. */
export function useEntryActions(contact: ContactInBook) {
  const { t } = useWording();
  const { store } = useSession();
  const revisedToast = useRevisedToast(contact);

  async function restore(id: string) {
    showToast(revisedToast('restored', id, await restoreEntry(store, id)));
  }

  async function remove(id: string) {
    showToast({
      ...revisedToast('deleted', id, await deleteEntry(store, id)),
      actions: [{ label: t('common.undo'), onPress: () => restore(id) }],
    });
  }
  return { remove, restore };
}
