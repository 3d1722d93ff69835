import type { BookKind } from '@bakinama/core/records';
import { eq, getTableColumns } from 'drizzle-orm';

import { contacts, type Contact } from '../schema/ledger';
import { books, shops } from '../schema/shops';
import type { Db } from '../store/store';

export interface ContactInBook extends Contact {
  bookKind: BookKind;
  shopId: string;
  shopName: string;
}

/** Any contact, a deleted one too, because old entries and invoices still name it. */
export async function readContact(db: Db, id: string): Promise<ContactInBook | null> {
  const contact = await db
    .select({
      ...getTableColumns(contacts),
      bookKind: books.kind,
      shopId: books.shopId,
      shopName: shops.name,
    })
    .from(contacts)
    .innerJoin(books, eq(books.id, contacts.bookId))
    .innerJoin(shops, eq(shops.id, books.shopId))
    .where(eq(contacts.id, id))
    .get();
  return contact ?? null;
}
