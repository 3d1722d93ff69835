import { dayOf } from '@bakinama/core/days';
import type { NewRecord } from '@bakinama/core/records';

import { postEntry } from '../entries/writes';
import { act } from '../store/action';
import type { Store } from '../store/store';
import { readContact } from './reads';

type ContactFields = Omit<NewRecord<'Contact'>, 'id' | 'archived' | 'deleted'>;

interface NewContact extends ContactFields {
  /** What was owed before the book began. Negative if the owner owed it. */
  openingPaisa?: number;
}

type ContactPatch = Partial<Omit<ContactFields, 'bookId'>>;

export function addContact(
  store: Store,
  { openingPaisa, ...contact }: NewContact,
): Promise<string> {
  return act(store, async (action) => {
    const id = await action.create('Contact', { ...contact, archived: false, deleted: false });
    if (openingPaisa) {
      const date = action.createdAt;
      await postEntry(action, {
        contactId: id,
        type: openingPaisa > 0 ? 'credit' : 'payment',
        purpose: 'opening',
        amountPaisa: Math.abs(openingPaisa),
        date,
        day: dayOf(date),
      });
    }
    return id;
  });
}

/** Writes only the fields that `patch` names. Null clears one. */
export function updateContact(store: Store, id: string, patch: ContactPatch) {
  return act(store, (action) => action.update('Contact', id, patch));
}

/** Returns false, and changes nothing, unless the balance is zero as the transaction sees it. */
export function deleteContact(store: Store, id: string): Promise<boolean> {
  return act(store, async (action) => {
    if ((await readContact(action.tx, id))?.balancePaisa !== 0) return false;
    await action.remove('Contact', id);
    return true;
  });
}

export function undoDeleteContact(store: Store, id: string) {
  return act(store, (action) => action.update('Contact', id, { deleted: false }));
}

export function archiveContact(store: Store, id: string) {
  return act(store, (action) => action.update('Contact', id, { archived: true }));
}

/** Returns a contact to the list, also a deleted one that shows as archived. */
export function unarchiveContact(store: Store, id: string) {
  return act(store, (action) => action.update('Contact', id, { archived: false, deleted: false }));
}
