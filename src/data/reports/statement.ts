import type { Day, DayRange } from '@bakinama/core/days';
import { and, between, count, lt } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';

import { readContact } from '../contacts/reads';
import { oldestFirst, type EntryPlace } from '../entries/order';
import { ofContact } from '../entries/reads';
import { readLedgerTotals } from '../entries/totals';
import { ledgerEntries } from '../schema/ledger';
import type { Db } from '../store/store';
import { BATCH_SIZE, forEachRow, restOfPeriod } from './batch';
import { readIssuer } from './issuer';
import { sumOf } from './sum';

const { id, day, date, type, purpose, note, signedPaisa } = ledgerEntries;

export async function readBalanceBefore(db: Db, contactId: string, firstDay: Day): Promise<number> {
  const [before] = await db
    .select({ paisa: sumOf(signedPaisa) })
    .from(ledgerEntries)
    .where(and(ofContact(contactId), lt(day, firstDay)));
  return before?.paisa ?? 0;
}

export function readEntryBatch(
  db: Db,
  contactId: string,
  range: DayRange,
  last: EntryPlace | null,
) {
  return db
    .select({ id, day, date, type, purpose, note, signedPaisa })
    .from(ledgerEntries)
    .where(and(ofContact(contactId), restOfPeriod(ledgerEntries, range, last)))
    .orderBy(...oldestFirst)
    .limit(BATCH_SIZE);
}

export type PrintedEntry = Awaited<ReturnType<typeof readEntryBatch>>[number];

/** What a statement would come to, without reading its entries. */
export async function readStatementOutline(db: Db, contactId: string, { from, to }: DayRange) {
  const openingPaisa = await readBalanceBefore(db, contactId, from);
  const [period] = await db
    .select({ entries: count(), paisa: sumOf(signedPaisa) })
    .from(ledgerEntries)
    .where(and(ofContact(contactId), between(day, from, to)));
  return { entryCount: period?.entries ?? 0, closingPaisa: openingPaisa + (period?.paisa ?? 0) };
}

/** Read it in one job, so that no sync lands between its parts. */
export async function readStatement(db: Db, contactId: string, range: DayRange) {
  const contact = await readContact(db, contactId);
  if (!contact) throw new Error('There is no Contact with this id');
  const entries: PrintedEntry[] = [];
  await forEachRow<PrintedEntry>(
    (last) => readEntryBatch(db, contactId, range, last),
    (entry) => entries.push(entry),
  );
  const openingPaisa = await readBalanceBefore(db, contactId, range.from);
  return {
    contact,
    issuer: await readIssuer(db, contact.bookId),
    openingPaisa,
    entries,
    closingPaisa: openingPaisa + sumBy(entries, (entry) => entry.signedPaisa),
    totals: await readLedgerTotals(db, { contactId }, range),
  };
}

export type Statement = Awaited<ReturnType<typeof readStatement>>;
