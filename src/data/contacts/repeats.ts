import { searchKey, soundKey } from '@bakinama/core/search';
import { and, desc, eq, ne } from 'drizzle-orm';

import { PAGE_SIZE } from '../page';
import { contacts } from '../schema/ledger';
import type { Db } from '../store/store';
import { isReachable } from './conditions';
import { summaryColumns, type ContactSummary } from './list';

/** A name or number that a form holds. */
export interface Candidate {
  bookId: string;
  field: 'name' | 'phone';
  value: string;
  /** The contact that is being edited. */
  exceptId?: string;
}

function hasName(name: string) {
  const key = searchKey(name);
  // Digits and other scripts have no sound, and signs have no key.
  if (/^[a-z\u0980-\u09e3 ]+$/.test(key)) return eq(contacts.soundKey, soundKey(name));
  return key === '' ? eq(contacts.name, name) : eq(contacts.searchKey, key);
}

/** The book's contacts with this number, or with this name in either script. */
export function readRepeats(
  db: Db,
  { bookId, field, value, exceptId = '' }: Candidate,
): Promise<ContactSummary[]> {
  const isSame = field === 'name' ? hasName(value) : eq(contacts.phone, value);
  return db
    .select(summaryColumns)
    .from(contacts)
    .where(and(eq(contacts.bookId, bookId), isSame, ne(contacts.id, exceptId), isReachable))
    .orderBy(desc(contacts.activeAt))
    .limit(PAGE_SIZE);
}
