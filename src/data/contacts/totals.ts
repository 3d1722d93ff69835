import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { contacts } from '../schema/ledger';
import type { Db } from '../store/store';
import { isArchived, isListed } from './conditions';

const { bookId, balancePaisa } = contacts;

function sumOf(value: SQL, condition: SQL) {
  return sql<number>`coalesce(sum(${value}) FILTER (WHERE ${condition}), 0)`;
}

const totals = {
  receivablePaisa: sumOf(sql`${balancePaisa}`, sql`${balancePaisa} > 0`),
  payablePaisa: sumOf(sql`-${balancePaisa}`, sql`${balancePaisa} < 0`),
  listedCount: sumOf(sql`1`, isListed),
  archivedCount: sumOf(sql`1`, isArchived),
  archivedReceivablePaisa: sumOf(sql`max(${balancePaisa}, 0)`, isArchived),
  archivedPayablePaisa: sumOf(sql`max(-${balancePaisa}, 0)`, isArchived),
};

/** What is owed each way, never netted. The archived figures are part of the first two. */
export type BookBalances = Record<keyof typeof totals, number>;

export async function readBookBalances(db: Db, id: string): Promise<BookBalances> {
  const balances = await db.select(totals).from(contacts).where(eq(bookId, id)).get();
  if (!balances) throw new Error('A sum always has a row');
  return balances;
}

/** Those of the given books in which someone still owes or is owed. */
export async function readUnsettledBookIds(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ bookId })
    .from(contacts)
    .where(and(inArray(bookId, ids), ne(balancePaisa, 0)));
  return rows.map((row) => row.bookId);
}
