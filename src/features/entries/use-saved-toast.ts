import type { ContactInBook } from '@/data/contacts/reads';
import { undoEntry, type SavedEntry } from '@/data/entries/writes';
import { useNextDateOffer } from '@/features/dues/next-date-offer';
import { useReceiptMessage } from '@/features/messages/use-messages';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast, type Toast } from '@/stores/feedback';

import { balanceText } from './phrases';

/** Returns the maker of a new entry's toast: the balance it left, Undo, and a receipt to send. */
export function useSavedToast(contact: ContactInBook) {
  const wording = useWording();
  const { t } = wording;
  const { store } = useSession();
  const sendReceipt = useReceiptMessage();
  const nextDateOffer = useNextDateOffer();

  async function undo(saved: SavedEntry) {
    await undoEntry(store, saved);
    showToast({ kind: 'success', message: t('entries.undone') });
  }

  return (saved: SavedEntry): Toast => ({
    kind: 'success',
    message: `${t('common.saved')} · ${balanceText(wording, contact.bookKind, saved.balancePaisa)}`,
    subjectId: saved.entries.at(-1)?.id,
    offer: nextDateOffer(contact, saved.balancePaisa),
    actions: [
      { label: t('messages.sendReceipt'), onPress: () => sendReceipt(contact.id, saved.entries) },
      { label: t('common.undo'), onPress: () => undo(saved) },
    ],
  });
}
