import type { DayRange } from '@bakinama/core/days';
import { entryPurposes, type EntryPurpose, type EntryType } from '@bakinama/core/records';
import { and, between, eq, inArray, sql } from 'drizzle-orm';

import { ledgerEntries } from '../schema/ledger';
import type { Db } from '../store/store';
import { ofContact } from './reads';

export type TotalsScope = { bookIds: string[] } | { contactId: string };

/** Paisa, never negative. Only `regular` counts as credit given and received. */
export type LedgerTotals = Record<EntryPurpose, Record<EntryType, number>>;

const { bookId, day, purpose, signedPaisa } = ledgerEntries;

export async function readLedgerTotals(
  db: Db,
  scope: TotalsScope,
  { from, to }: DayRange,
): Promise<LedgerTotals> {
  const inScope = 'bookIds' in scope ? inArray(bookId, scope.bookIds) : ofContact(scope.contactId);
  const totals = [];
  // A book's index keeps each purpose together, and summing them in turn is quicker than grouping.
  for (const each of entryPurposes) {
    const sums = await db
      .select({
        credit: sql<number | null>`sum(${signedPaisa}) FILTER (WHERE ${signedPaisa} > 0)`,
        payment: sql<number | null>`-sum(${signedPaisa}) FILTER (WHERE ${signedPaisa} < 0)`,
      })
      .from(ledgerEntries)
      .where(and(inScope, eq(purpose, each), between(day, from, to)))
      .get();
    totals.push([each, { credit: sums?.credit ?? 0, payment: sums?.payment ?? 0 }]);
  }
  return Object.fromEntries(totals) as LedgerTotals;
}
