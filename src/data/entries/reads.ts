import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { PAGE_SIZE, pageOf } from '../page';
import {
  contacts,
  entryEdits,
  ledgerEntries,
  type EntryEdit,
  type LedgerEntry,
} from '../schema/ledger';
import type { Db } from '../store/store';
import { withBalances, type WithBalance } from './balances';
import { isOlderThan, newestFirst, type EntryPlace } from './order';

export interface MarkedEntry extends LedgerEntry {
  isEdited: boolean;
}

/** A row of a contact's ledger. */
export type LedgerLine = WithBalance<MarkedEntry>;

export interface EntryStory {
  /** A deleted entry's balance is the one at its place. */
  entry: WithBalance<LedgerEntry>;
  /** The latest first. */
  history: EntryEdit[];
}

const markedColumns = {
  ...getTableColumns(ledgerEntries),
  isEdited: sql`EXISTS (SELECT 1 FROM EntryEdit
    WHERE entryId = LedgerEntry.id AND kind = 'edit')`.mapWith(Boolean),
};

/** A page's worth of the entries that meet `condition`, newest first, older than `last`. */
export function selectEntries(
  db: Db,
  condition: SQL | undefined,
  last: EntryPlace | null,
): Promise<MarkedEntry[]> {
  return db
    .select(markedColumns)
    .from(ledgerEntries)
    .where(and(condition, last ? isOlderThan(last) : undefined))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE);
}

export function ofContact(contactId: string, { deleted } = { deleted: false }) {
  return and(eq(ledgerEntries.contactId, contactId), eq(ledgerEntries.deleted, deleted));
}

/** The little of a contact that its entries depend on. */
export async function readAccount(db: Db, contactId: string) {
  const { bookId, balancePaisa, nextPayDate } = contacts;
  const account = await db
    .select({ bookId, balancePaisa, nextPayDate })
    .from(contacts)
    .where(eq(contacts.id, contactId))
    .get();
  if (!account) throw new Error('There is no Contact with this id');
  return account;
}

/** A contact's entries, newest first. Running balances count back from the cached balance. */
export async function readEntryPage(db: Db, contactId: string, last: LedgerLine | null) {
  const entries = await selectEntries(db, ofContact(contactId), last);
  let balance = last
    ? last.balanceAfterPaisa - last.signedPaisa
    : (await readAccount(db, contactId)).balancePaisa;
  const lines = entries.map((entry): LedgerLine => {
    const balanceAfterPaisa = balance;
    balance -= entry.signedPaisa;
    return Object.assign(entry, { balanceAfterPaisa });
  });
  return pageOf(lines, (line) => line);
}

export async function readDeletedPage(db: Db, contactId: string, last: EntryPlace | null) {
  const entries = await selectEntries(db, ofContact(contactId, { deleted: true }), last);
  return pageOf(entries, (entry): EntryPlace => entry);
}

export async function readEntry(db: Db, id: string): Promise<EntryStory | null> {
  const found = await db.select().from(ledgerEntries).where(eq(ledgerEntries.id, id));
  const [entry] = await withBalances(db, found);
  if (!entry) return null;
  const history = await db
    .select()
    .from(entryEdits)
    .where(eq(entryEdits.entryId, id))
    .orderBy(desc(entryEdits.date), desc(entryEdits.id));
  return { entry, history };
}
