import { dayOf, shiftDay } from '@bakinama/core/days';

import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';
import { addEntry } from '@/data/entries/writes';
import type { Store } from '@/data/store/store';

import { DAYS, nth, past } from './past';

const loans = [
  { name: 'ছোট মামা', purpose: 'regular', takas: [5000, -2000], dueInDays: 6 },
  { name: 'বন্ধু সজীব', purpose: 'regular', takas: [500, 200], dueInDays: 20 },
  { name: 'বড় আপা', purpose: 'debt', takas: [-10_000, 4000], dueInDays: 0 },
] as const;

const spending = [
  ['groceries', 640],
  ['transport', 120],
  ['groceries', 480],
  ['mobile', 199],
  ['education', 900],
  ['groceries', 720],
  ['health', 350],
] as const;

export async function fillPersonalBook(store: Store, bookId: string): Promise<void> {
  for (const { name, purpose, takas, dueInDays } of loans) {
    const contactId = await addContact(store, {
      bookId,
      name,
      nextPayDate: shiftDay(dayOf(store.now()), dueInDays),
    });
    for (const [index, taka] of takas.entries()) {
      const { storeThen, dated } = past(store, 30 - index * 20);
      await addEntry(storeThen, {
        contactId,
        purpose,
        type: taka > 0 ? 'credit' : 'payment',
        amountPaisa: Math.abs(taka) * 100,
        ...dated,
      });
    }
  }

  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    const { storeThen, dated } = past(store, daysAgo, 30);
    const [category, taka] = nth(spending, daysAgo);
    await addCashEntry(storeThen, {
      bookId,
      direction: 'out',
      category,
      amountPaisa: taka * 100,
      ...dated,
    });
    if (dated.day.endsWith('-01')) {
      await addCashEntry(storeThen, {
        bookId,
        direction: 'in',
        category: 'business',
        amountPaisa: 18_000_00,
        ...dated,
      });
    }
  }
}
