import { dayOf, type Day } from '@bakinama/core/days';
import { signedPaisa } from '@bakinama/core/money';
import type { EntryValues, NewRecord } from '@bakinama/core/records';
import { sumBy } from 'es-toolkit/math';

import type { EntryEdit } from '../schema/ledger';
import { act, type Action } from '../store/action';
import { loadRows } from '../store/rows';
import type { Db, Store } from '../store/store';
import { isLoan, oppositeType, type EntryKind } from './kinds';
import { readAccount } from './reads';

export type NewEntry = Omit<NewRecord<'LedgerEntry'>, 'id' | 'bookId' | 'deleted'>;
export type EntryPatch = Partial<Omit<EntryValues, 'deleted'>>;

export interface SavedEntry {
  id: string;
  contactId: string;
  /** The entry, then the one that holds the part which was paid at once, if any. */
  entries: (NewEntry & { id: string })[];
  /** The contact's balance once they are saved. */
  balancePaisa: number;
  /** The payment date that they cleared, if they did. */
  clearedPayDate: Day | null;
}

/** A settled debt's date would make a new loan overdue at once, or an overpayment fall due. */
function outdates(turning: EntryKind, payDate: Day, today: Day): boolean {
  return isLoan(turning) ? payDate < today : turning.purpose !== 'opening';
}

/** Adds an entry, and the part of it that was paid at once, as part of a larger action. */
export async function postEntry(
  action: Action,
  entry: NewEntry,
  paidNowPaisa = 0,
): Promise<SavedEntry> {
  const { contactId } = entry;
  const { bookId, balancePaisa: before, nextPayDate } = await readAccount(action.tx, contactId);
  async function create(row: NewEntry) {
    return { ...row, id: await action.create('LedgerEntry', { ...row, bookId, deleted: false }) };
  }

  const main = await create(entry);
  const paid = {
    type: oppositeType(entry.type),
    amountPaisa: paidNowPaisa,
    note: null,
    photoUrl: null,
  };
  const entries = paidNowPaisa === 0 ? [main] : [main, await create({ ...entry, ...paid })];
  const balancePaisa = before + sumBy(entries, signedPaisa);

  const side = Math.sign(balancePaisa);
  const turning =
    side !== Math.sign(before) && entries.find((row) => Math.sign(signedPaisa(row)) === side);
  const clears = turning && nextPayDate && outdates(turning, nextPayDate, dayOf(action.createdAt));
  if (clears) await action.update('Contact', contactId, { nextPayDate: null });
  return {
    id: main.id,
    contactId,
    entries,
    balancePaisa,
    clearedPayDate: clears ? nextPayDate : null,
  };
}

export function addEntry(store: Store, entry: NewEntry, paidNowPaisa = 0): Promise<SavedEntry> {
  return act(store, (action) => postEntry(action, entry, paidNowPaisa));
}

async function loadEntry(db: Db, id: string) {
  const entry = (await loadRows(db, 'LedgerEntry', [id])).get(id);
  if (!entry) throw new Error('There is no LedgerEntry with this id');
  return entry as typeof entry & NewRecord<'LedgerEntry'>;
}

/** Changes an entry and appends the change to its history. Returns the contact's new balance. */
async function revise(
  action: Action,
  id: string,
  kind: EntryEdit['kind'],
  patch: Partial<EntryValues> = {},
): Promise<number> {
  const before = await loadEntry(action.tx, id);
  if (before.invoiceId) throw new Error('An entry posted by an invoice changes only through it');
  const hasChanged = await (kind === 'delete'
    ? action.remove('LedgerEntry', id)
    : action.update('LedgerEntry', id, patch));
  if (hasChanged) {
    const after = await loadEntry(action.tx, id);
    // Unlike a phone's clock, this rises with every change, so the history keeps its order.
    const date = after.updatedAt;
    await action.create('EntryEdit', { entryId: id, kind, before, after, date, day: dayOf(date) });
  }
  return (await readAccount(action.tx, before.contactId)).balancePaisa;
}

export function editEntry(store: Store, id: string, patch: EntryPatch) {
  return act(store, (action) => revise(action, id, 'edit', patch));
}

export function deleteEntry(store: Store, id: string) {
  return act(store, (action) => revise(action, id, 'delete'));
}

export function restoreEntry(store: Store, id: string) {
  return act(store, (action) => revise(action, id, 'restore', { deleted: false }));
}

/** Takes back all that `addEntry` did. A payment date that was set since then stays. */
export function undoEntry(store: Store, { entries, contactId, clearedPayDate }: SavedEntry) {
  return act(store, async (action) => {
    for (const { id } of entries) await revise(action, id, 'delete');
    if (clearedPayDate && !(await readAccount(action.tx, contactId)).nextPayDate) {
      await action.update('Contact', contactId, { nextPayDate: clearedPayDate });
    }
  });
}
