import { asc, desc, sql, type SQL } from 'drizzle-orm';

import { ledgerEntries, type LedgerEntry } from '../schema/ledger';

/** Entries run by day, instant, then order of creation: the same on every phone and document. */
export const ORDER_FIELDS = ['day', 'date', 'id'] as const;

export type EntryPlace = Pick<LedgerEntry, (typeof ORDER_FIELDS)[number]>;

const columns = ORDER_FIELDS.map((field) => ledgerEntries[field]);

export const oldestFirst = columns.map(asc);
export const newestFirst = columns.map(desc);

/** An entry's place in that order, as a row value that SQL can compare. */
export const place = sql`${columns}`;

export function placeOf(entry: EntryPlace) {
  return ORDER_FIELDS.map((field) => entry[field]);
}

export function isOlderThan(entry: EntryPlace): SQL {
  return sql`${place} < ${placeOf(entry)}`;
}
