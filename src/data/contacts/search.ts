import { phonePart, type SearchTerm } from '@bakinama/core/search';
import { and, desc, inArray, sql } from 'drizzle-orm';

import {
  anyMatch,
  flatMatch,
  holds,
  matchName,
  SOUND_RANK,
  termMatches,
  type Match,
} from '../name-match';
import { contacts } from '../schema/ledger';
import type { Db } from '../store/store';
import { isReachable } from './conditions';
import { readOrderedPage, type ContactCursor } from './list';

const PHONE_RANK = 3;
const ADDRESS_RANK = SOUND_RANK + 2;

const addressKeys = { searchKey: contacts.addressKey, soundKey: contacts.addressSoundKey };

function phoneMatches(typed: string): Match[] {
  const part = phonePart(typed);
  if (part === null) return [];
  return [flatMatch(holds(sql`replace(${contacts.phone}, '+880', '0')`, part), PHONE_RANK)];
}

/** A word of the address, or a few digits of the number, tells namesakes apart. */
function besideName(term: SearchTerm): Match[] {
  return [
    ...phoneMatches(term.spelling),
    ...termMatches(addressKeys, term).map(({ where }, step) =>
      flatMatch(where, ADDRESS_RANK + step * SOUND_RANK),
    ),
  ];
}

/** A page of the contacts that `typed` finds, archived ones too: best match, then most recent. */
export function searchContacts(
  db: Db,
  bookIds: string[],
  typed: string,
  cursor: ContactCursor | null,
) {
  const { where, rank } = anyMatch([
    ...phoneMatches(typed),
    matchName(contacts, typed, besideName),
  ]);
  return readOrderedPage(
    db,
    and(inArray(contacts.bookId, bookIds), where, isReachable),
    { by: [sql`-${rank}`, contacts.activeAt], direction: desc },
    cursor,
  );
}
