import { readAmount } from '@bakinama/core/input/numbers';
import { searchKey } from '@bakinama/core/search';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit/array';

import { PAGE_SIZE, pageOf, type Page } from '../page';
import { ledgerEntries } from '../schema/ledger';
import type { Db } from '../store/store';
import { withBalances } from './balances';
import { ORDER_FIELDS, type EntryPlace } from './order';
import { ofContact, selectEntries, type LedgerLine, type MarkedEntry } from './reads';

export interface FoundEntry extends LedgerLine {
  contactName: string;
}

/** Keeps a pasted page of text within SQLite's limits on an expression. */
const MAX_SEARCH_LENGTH = 200;

/** The ways to match: a note that holds every typed word, and the very amount. */
function matchesOf(typed: string): (SQL | undefined)[] {
  const key = searchKey(typed.slice(0, MAX_SEARCH_LENGTH));
  const amount = readAmount(typed);
  // A key holds no punctuation, so it needs no escaping in a pattern.
  const words = key.split(' ').map((word) => sql`${ledgerEntries.searchKey} GLOB ${`*${word}*`}`);
  return [
    ...(key ? [and(isNotNull(ledgerEntries.searchKey), ...words)] : []),
    ...('value' in amount ? [eq(ledgerEntries.amountPaisa, amount.value)] : []),
  ];
}

async function pageOfFound(db: Db, entries: MarkedEntry[]): Promise<Page<FoundEntry, EntryPlace>> {
  return pageOf(await withBalances(db, entries), (entry) => entry);
}

/** A contact's entries that match by note or amount, newest first. */
export async function searchContactEntries(
  db: Db,
  contactId: string,
  typed: string,
  last: EntryPlace | null,
) {
  const isMatch = or(...matchesOf(typed));
  const found = isMatch ? await selectEntries(db, and(ofContact(contactId), isMatch), last) : [];
  return pageOfFound(db, found);
}

/** The same across a book. Each way to match has its own index, and so its own query. */
export async function searchBookEntries(
  db: Db,
  bookId: string,
  typed: string,
  last: EntryPlace | null,
) {
  const inBook = and(eq(ledgerEntries.bookId, bookId), eq(ledgerEntries.deleted, false));
  const found: MarkedEntry[] = [];
  for (const isMatch of matchesOf(typed)) {
    found.push(...(await selectEntries(db, and(inBook, isMatch), last)));
  }
  const distinct = uniqBy(found, ({ id }) => id);
  return pageOfFound(db, orderBy(distinct, [...ORDER_FIELDS], ['desc']).slice(0, PAGE_SIZE));
}
