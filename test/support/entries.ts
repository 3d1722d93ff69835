import { datedOn, dayOf, shiftDay } from '@bakinama/core/days';

import { addEntry } from '@/data/entries/writes';

/** Writes a credit, or for negative taka a payment, without a screen. */
export function seedEntry(store, contactId, taka, { daysAgo = 0, ...fields } = {}) {
  return addEntry(store, {
    contactId,
    type: taka > 0 ? 'credit' : 'payment',
    purpose: 'regular',
    amountPaisa: Math.round(Math.abs(taka) * 100),
    ...datedOn(shiftDay(dayOf(store.now()), -daysAgo), store.now()),
    ...fields,
  });
}
