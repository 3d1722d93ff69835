import { datedOn, dayOf, shiftDay } from '@bakinama/core/days';
import { expect } from '@playwright/test';

import { addContact, archiveContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';

export const LONG_NAME = 'মোহাম্মদ আব্দুর রহমান চৌধুরী (চেয়ারম্যান বাড়ির বড় ছেলে)';

/** Adds a contact whose one entry, of `taka`, was made `daysAgo`. */
export async function addPerson({ store, bookId }, person) {
  const { taka, daysAgo = 0, dueIn, bought, isArchived, ...details } = person;
  const today = dayOf(store.now());
  const nextPayDate = dueIn === undefined ? null : shiftDay(today, dueIn);
  const contactId = await addContact(store, { bookId, ...details, nextPayDate });
  if (taka) {
    await addEntry(store, {
      contactId,
      type: taka > 0 ? 'credit' : 'payment',
      purpose: bought ? 'regular' : 'opening',
      amountPaisa: Math.abs(taka) * 100,
      note: bought,
      ...datedOn(shiftDay(today, -daysAgo), store.now()),
    });
  }
  if (isArchived) await archiveContact(store, contactId);
  return contactId;
}

export async function addPeople(shop, people) {
  const ids = [];
  for (const person of people) ids.push(await addPerson(shop, person));
  return ids;
}

/** Rows are recycled, so their order on screen is not their order in the page. */
export function expectRows(app, parts) {
  const fromTop = () =>
    app
      .testId('contact-row')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent),
      );
  return expect.poll(fromTop).toEqual(parts.map((part) => expect.stringContaining(part)));
}
