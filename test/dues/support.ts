import { dayOf, shiftDay } from '@bakinama/core/days';

import { addContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';
import { createWording } from '@/i18n/wording';

export const bn = createWording({ language: 'bn', digitStyle: 'bn' });
export const en = createWording({ language: 'en', digitStyle: 'latin' });

/** Adds someone who owes `taka` (negative: is owed it), due `inDays` from now or, with null, never. */
export function addDue({ store, bookId }, name, taka, inDays, fields = {}) {
  const nextPayDate = inDays === null ? null : shiftDay(dayOf(store.now()), inDays);
  return addContact(store, { bookId, name, openingPaisa: taka * 100, nextPayDate, ...fields });
}

export function record({ store }, contactId, type, taka, purpose = 'regular') {
  const date = store.now();
  return addEntry(store, {
    contactId,
    type,
    purpose,
    amountPaisa: taka * 100,
    date,
    day: dayOf(date),
  });
}
