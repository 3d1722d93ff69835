import type { Day, DayRange } from '@bakinama/core/days';
import type { CashDirection } from '@bakinama/core/records';
import { and, between, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';

import { PAGE_SIZE, pageOf } from '../page';
import { cashEntries, type CashEntry } from '../schema/cash';
import type { Db } from '../store/store';

const { id, bookId, day, date, direction, category, signedPaisa, deleted } = cashEntries;

const newestFirst = [desc(day), desc(date), desc(id)];

/** How far back the form looks for categories to offer. */
const RECENT_ENTRIES = 300;

function inPeriod(bookIds: string[], { from, to }: DayRange) {
  return and(inArray(bookId, bookIds), between(day, from, to));
}

export async function readCashEntry(db: Db, entryId: string): Promise<CashEntry | null> {
  return (await db.select().from(cashEntries).where(eq(id, entryId)).get()) ?? null;
}

/** A page of a period's entries, newest first, starting after the entry `last`. */
export async function readCashPage(
  db: Db,
  cashBookId: string,
  range: DayRange,
  last: CashEntry | null,
) {
  const isOlder = last
    ? sql`(${day}, ${date}, ${id}) < (${last.day}, ${last.date}, ${last.id})`
    : undefined;
  const rows = await db
    .select()
    .from(cashEntries)
    .where(
      and(
        inPeriod([cashBookId], { from: range.from, to: last?.day ?? range.to }),
        eq(deleted, false),
        isOlder,
      ),
    )
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE);
  return pageOf(rows, (entry) => entry);
}

export interface CashTotals {
  inPaisa: number;
  outPaisa: number;
}

export async function readCashTotals(
  db: Db,
  bookIds: string[],
  range: DayRange,
): Promise<CashTotals> {
  const totals = await db
    .select({
      inPaisa: sql<number | null>`sum(max(${signedPaisa}, 0))`,
      outPaisa: sql<number | null>`sum(max(-${signedPaisa}, 0))`,
    })
    .from(cashEntries)
    .where(inPeriod(bookIds, range))
    .get();
  return { inPaisa: totals?.inPaisa ?? 0, outPaisa: totals?.outPaisa ?? 0 };
}

/** The cash in hand when `firstDay` began. */
export async function readCashBefore(db: Db, cashBookId: string, firstDay: Day): Promise<number> {
  const total = await db
    .select({ paisa: sql<number | null>`sum(${signedPaisa})` })
    .from(cashEntries)
    .where(and(eq(bookId, cashBookId), lt(day, firstDay)))
    .get();
  return total?.paisa ?? 0;
}

export interface CategoryTotal {
  direction: CashDirection;
  category: string;
  paisa: number;
}

/** The largest first. */
export function readCashByCategory(
  db: Db,
  bookIds: string[],
  range: DayRange,
): Promise<CategoryTotal[]> {
  const paisa = sql<number>`sum(${cashEntries.amountPaisa})`;
  return db
    .select({ direction, category, paisa })
    .from(cashEntries)
    .where(and(inPeriod(bookIds, range), eq(deleted, false)))
    .groupBy(direction, category)
    .orderBy(desc(paisa), category);
}

/** The categories that the user has chosen lately, the last one first. */
export async function readRecentCategories(
  db: Db,
  cashBookId: string,
  way: CashDirection,
): Promise<string[]> {
  const rows = await db
    .select({ category })
    .from(cashEntries)
    .where(
      and(
        eq(bookId, cashBookId),
        eq(direction, way),
        isNull(cashEntries.invoiceId),
        eq(deleted, false),
      ),
    )
    .orderBy(...newestFirst)
    .limit(RECENT_ENTRIES);
  return uniq(rows.map((row) => row.category));
}

export async function readCashBooksWithBalance(db: Db, bookIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ bookId })
    .from(cashEntries)
    .where(inArray(bookId, bookIds))
    .groupBy(bookId)
    .having(sql`sum(${signedPaisa}) <> 0`);
  return rows.map((row) => row.bookId);
}
