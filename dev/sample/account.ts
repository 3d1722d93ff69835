import { createShop } from '@/data/shops';
import { readWorkspace } from '@/data/workspace';
import { firstBookNames } from '@/features/shops/book-names';
import { createWording } from '@/i18n/wording';

import { fillCustomers } from './customers';
import { onHeadlessPhone } from './headless-account';
import { fillPersonalBook } from './personal';
import { fillTrade } from './trade';

export const SAMPLE_PHONE = '01700000000';

const locale = { language: 'bn', digitStyle: 'bn' } as const;

/** Writes two months of a grocery through the app's own code, unless the account has a shop. */
export function ensureSampleAccount(apiUrl: string): Promise<void> {
  return onHeadlessPhone({ apiUrl, phone: SAMPLE_PHONE, locale }, async ({ store }) => {
    if (await store.read(readWorkspace)) return;
    const bookNames = firstBookNames(createWording(locale).t);
    await createShop(store, {
      name: 'মায়ের দোয়া স্টোর',
      type: 'grocery',
      address: 'স্টেশন রোড, জামালপুর',
      bookNames,
    });
    const workspace = await store.read(readWorkspace);
    const personalBook = workspace?.allBooks.find(({ kind }) => kind === 'personal');
    if (!workspace || !personalBook) throw new Error('The sample shop has no books');

    await fillTrade(store, workspace, await fillCustomers(store, workspace.book.id));
    await fillPersonalBook(store, personalBook.id);
  });
}
