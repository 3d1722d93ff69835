import type { Settings } from '@bakinama/core/records';
import { eq } from 'drizzle-orm';

import { books, shops } from '../schema/shops';
import { readSettings } from '../settings';
import type { Db } from '../store/store';

export interface Issuer {
  /** Empty when the owner of a personal book has given no name. */
  name: string;
  address: string | null;
}

/** A personal book's documents never name a shop. */
export function personalIssuer({ displayName }: Settings): Issuer {
  return { name: displayName, address: null };
}

/** Whom a book's documents come from. */
export async function readIssuer(db: Db, bookId: string): Promise<Issuer> {
  const found = await db
    .select({ kind: books.kind, shop: { name: shops.name, address: shops.address } })
    .from(books)
    .innerJoin(shops, eq(shops.id, books.shopId))
    .where(eq(books.id, bookId))
    .get();
  if (found && found.kind !== 'personal') return found.shop;
  return personalIssuer(await readSettings(db));
}
