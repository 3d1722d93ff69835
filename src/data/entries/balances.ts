import { sql } from 'drizzle-orm';

import type { LedgerEntry } from '../schema/ledger';
import type { Db } from '../store/store';
import { place, placeOf, type EntryPlace } from './order';

export type WithBalance<Entry> = Entry & { balanceAfterPaisa: number };

/** Sorts after every real entry. */
const THE_END: EntryPlace = { day: '~', date: 0, id: '' };

/**
 * Gives scattered entries, listed newest first, their true running balances and their contacts'
 * names. Only the stretch between one and the next is summed, so no row is read twice.
 */
export async function withBalances<Entry extends LedgerEntry>(db: Db, entries: Entry[]) {
  if (entries.length === 0) return [];
  const newer = new Map<string, EntryPlace>();
  const stretches = entries.map((entry) => {
    const end = newer.get(entry.contactId) ?? THE_END;
    newer.set(entry.contactId, entry);
    return [entry.contactId, ...placeOf(entry), ...placeOf(end)];
  });
  const rows = await db.values<[number, string, number, number]>(sql`
    SELECT key, name, balancePaisa, (
      SELECT coalesce(sum(signedPaisa), 0) FROM LedgerEntry
      WHERE contactId = Contact.id AND deleted = 0
        AND ${place} > (value ->> 1, value ->> 2, value ->> 3)
        AND ${place} <= (value ->> 4, value ->> 5, value ->> 6))
    FROM json_each(${JSON.stringify(stretches)}) CROSS JOIN Contact ON Contact.id = value ->> 0
    ORDER BY key`);

  const balances = new Map<string, number>();
  return rows.flatMap(([index, contactName, cachedPaisa, stretchPaisa]) => {
    const entry = entries[index];
    if (!entry) return [];
    const balanceAfterPaisa = (balances.get(entry.contactId) ?? cachedPaisa) - stretchPaisa;
    balances.set(entry.contactId, balanceAfterPaisa);
    return [{ ...entry, balanceAfterPaisa, contactName }];
  });
}
