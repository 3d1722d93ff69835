import type { DayRange } from '@bakinama/core/days';
import { and, gte, lte, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { ORDER_FIELDS, placeOf, type EntryPlace } from '../entries/order';

/** How many rows a document reads at once. */
export const BATCH_SIZE = 250;

/** Reads the rows that follow `last`, or the first ones. */
type BatchReader<Row> = (last: Row | null) => PromiseLike<Row[]>;

export async function forEachRow<Row>(read: BatchReader<Row>, visit: (row: Row) => unknown) {
  let last: Row | null = null;
  do {
    const rows: Row[] = await read(last);
    for (const row of rows) await visit(row);
    last = rows[BATCH_SIZE - 1] ?? null;
  } while (last);
}

type DatedTable = Record<keyof EntryPlace, SQLiteColumn>;

/** Cash and invoices run in the same order as entries. */
export function timeOrder(table: DatedTable): SQLiteColumn[] {
  return ORDER_FIELDS.map((field) => table[field]);
}

/** The rows of a period that follow `last` in that order. */
export function restOfPeriod(table: DatedTable, range: DayRange, last: EntryPlace | null) {
  const start = last ? sql`${timeOrder(table)} > ${placeOf(last)}` : gte(table.day, range.from);
  return and(start, lte(table.day, range.to));
}
