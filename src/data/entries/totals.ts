import type { DayRange } from '@bakinama/core/days';
import { entryPurposes, type EntryPurpose, type EntryType } from '@bakinama/core/records';
import { and, between, inArray, sql } from 'drizzle-orm';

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
  // A book is first grouped in the order of its index, which spares sorting every entry.
  const groups = 'bookIds' in scope ? [bookId, day, purpose] : [purpose];
  const parts = db
    .select({
      purpose,
      credit: sql`sum(${signedPaisa}) FILTER (WHERE ${signedPaisa} > 0)`.as('credit'),
      payment: sql`-sum(${signedPaisa}) FILTER (WHERE ${signedPaisa} < 0)`.as('payment'),
    })
    .from(ledgerEntries)
    .where(and(inScope, between(day, from, to)))
    .groupBy(...groups)
    .as('parts');
  const sums = await db
    .select({
      purpose: parts.purpose,
      credit: sql<number | null>`sum(${parts.credit})`,
      payment: sql<number | null>`sum(${parts.payment})`,
    })
    .from(parts)
    .groupBy(parts.purpose);

  const totals = entryPurposes.map((each) => {
    const sum = sums.find((row) => row.purpose === each);
    return [each, { credit: sum?.credit ?? 0, payment: sum?.payment ?? 0 }];
  });
  return Object.fromEntries(totals) as LedgerTotals;
}
