import { dayOf } from '@bakinama/core/days';

import { readContact } from '@/data/contacts/reads';
import { updateContact } from '@/data/contacts/writes';
import type { Messenger } from '@/device/devices';
import { receiptText, type ReceiptEntry } from '@/documents/messages/receipt';
import { canRemind, reminderText } from '@/documents/messages/reminder';
import { useTask } from '@/hooks/use-task';
import { useDevices, useSession, useSettings } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

/** Opens the SMS composer, or the share sheet when there is no number or no SMS app. */
async function openMessage(messenger: Messenger, phone: string | null, text: string) {
  if (!phone || !(await messenger.composeSms(phone, text))) await messenger.shareText(text);
}

/** Returns the two ways to open a contact's reminder. Each takes the contact's id. */
export function useReminder() {
  const wording = useWording();
  const { store } = useSession();
  const { messenger } = useDevices();
  const { smsTemplate } = useSettings();

  const [remind] = useTask(async (contactId: string, way: 'sms' | 'share') => {
    const contact = await store.read((db) => readContact(db, contactId));
    if (!contact || !canRemind(contact)) {
      return showToast({ kind: 'failure', message: wording.t('messages.nothingOwed') });
    }
    const today = dayOf(store.now());
    const text = reminderText(wording, contact, { today, smsTemplate });
    // The mark cannot wait for the composer to close, because Android may end the app meanwhile.
    await Promise.all([
      openMessage(messenger, way === 'sms' ? contact.phone : null, text),
      updateContact(store, contactId, { remindedOn: today }),
    ]);
  });

  return {
    sms: (contactId: string) => remind(contactId, 'sms'),
    share: (contactId: string) => remind(contactId, 'share'),
  };
}

/** Returns the function that opens the dialler on a number. */
export function useCall() {
  const { messenger } = useDevices();
  const [call] = useTask((phone: string) => messenger.call(phone));
  return call;
}

/** Returns the function that opens the receipt for entries just saved, for a toast's action. */
export function useReceiptMessage() {
  const wording = useWording();
  const { store } = useSession();
  const { messenger } = useDevices();
  return async (contactId: string, entries: ReceiptEntry[]) => {
    const contact = await store.read((db) => readContact(db, contactId));
    if (!contact) throw new Error('There is no Contact with this id');
    const text = receiptText(wording, contact, entries, dayOf(store.now()));
    await openMessage(messenger, contact.phone, text);
  };
}
