import { PERSONAL_SHOP_TYPE, type BookKind, type NewRecord } from '@bakinama/core/records';
import { eq } from 'drizzle-orm';

import { books, type Shop } from './schema/shops';
import { writeSettings } from './settings';
import { act } from './store/action';
import type { Store } from './store/store';
import { isPersonalShop, selection } from './workspace';

export const firstNumbering = { invoicePrefix: 'INV-', nextInvoiceNo: 1 };

interface NewShop extends Partial<typeof firstNumbering> {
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
      ...firstNumbering,
      ...shop,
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

export function updateShop(
  store: Store,
  shop: Shop,
  patch: Partial<NewRecord<'Shop'>>,
): Promise<void> {
  return act(store, async (action) => {
    await action.update('Shop', shop.id, patch);
    if (isPersonalShop(shop)) await writeSettings(action, { displayName: patch.name });
  });
}
