import { searchKey, soundKey } from '@bakinama/core/search';
import { and, desc, eq, ne, or, sql } from 'drizzle-orm';

import { contacts } from '../schema/ledger';
import type { Db } from '../store/store';
import { isReachable } from './conditions';
import { summaryColumns, type ContactSummary } from './list';

const MAX_REPEATS = 20;

/** What a form holds. A null name or phone is not compared. */
export interface Candidate {
  bookId: string;
  name: string | null;
  phone: string | null;
  /** The contact that is being edited. */
  exceptId?: string;
}

function hasName(name: string) {
  const key = searchKey(name);
  const sound = soundKey(name);
  // A name in another script has no sound, and one of signs alone has no key.
  if (/[a-z]/.test(sound) && !/\d/.test(key)) return eq(contacts.soundKey, sound);
  return key === '' ? eq(contacts.name, name) : eq(contacts.searchKey, key);
}

/** The book's contacts with this number, then those with this name in either script. */
export async function readRepeats(
  db: Db,
  { bookId, name, phone, exceptId = '' }: Candidate,
): Promise<ContactSummary[]> {
  if (name === null && phone === null) return [];
  const hasPhone = sql`coalesce(${contacts.phone} = ${phone}, 0)`;
  return db
    .select(summaryColumns)
    .from(contacts)
    .where(
      and(
        eq(contacts.bookId, bookId),
        ne(contacts.id, exceptId),
        isReachable,
        or(hasPhone, name === null ? undefined : hasName(name)),
      ),
    )
    .orderBy(desc(hasPhone), desc(contacts.activeAt))
    .limit(MAX_REPEATS);
}
