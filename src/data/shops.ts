import { PERSONAL_SHOP_TYPE, type BookKind } from '@bakinama/core/records';
import { eq } from 'drizzle-orm';

import { books } from './schema/shops';
import { writeSettings } from './settings';
import { act } from './store/action';
import type { Store } from './store/store';
import { selection } from './workspace';

export interface NewShop {
  name: string;
  type: string;
  address: string | null;
  /** What to call the books that come with it, in the user's language. */
  bookNames: Record<BookKind, string>;
}

/**
 * Creates a shop with its first ledger and cash book, and opens it. The account's first shop also
 * brings the personal book; a shop of the personal type brings nothing else.
 */
export function createShop(store: Store, { bookNames, ...shop }: NewShop): Promise<string> {
  return act(store, async (action) => {
    const shopId = await action.create('Shop', {
      ...shop,
      invoicePrefix: 'INV-',
      nextInvoiceNo: 1,
      createdAt: store.now(),
    });

    const isPersonal = shop.type === PERSONAL_SHOP_TYPE;
    const kinds: BookKind[] = isPersonal ? [] : ['ledger', 'cash'];
    const personalBook = await action.tx
      .select({ id: books.id })
      .from(books)
      .where(eq(books.kind, 'personal'))
      .get();
    if (!personalBook) kinds.push('personal');
    for (const kind of kinds) {
      await action.create('Book', {
        shopId,
        kind,
        name: bookNames[kind],
        archived: false,
        isMain: true,
      });
    }

    if (isPersonal) await writeSettings(action, { displayName: shop.name });
    await selection.write(action.tx, { shopId });
    return shopId;
  });
}
