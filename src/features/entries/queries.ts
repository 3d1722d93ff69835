import type { DayRange } from '@bakinama/core/days';

import { readContact, type ContactInBook } from '@/data/contacts/reads';
import type { EntryPlace } from '@/data/entries/order';
import {
  readDeletedPage,
  readEntry,
  readEntryPage,
  type EntryStory,
  type LedgerLine,
} from '@/data/entries/reads';
import { searchBookEntries, searchContactEntries } from '@/data/entries/search';
import { readLedgerTotals, type TotalsScope } from '@/data/entries/totals';
import { usePagedRead, useRead } from '@/hooks/use-read';

const topics = ['LedgerEntry', 'EntryEdit', 'Contact'] as const;

export interface EntryOfContact extends EntryStory {
  contact: ContactInBook;
}

export function useEntry(id: string) {
  return useRead<EntryOfContact | null>({ key: ['entry', id], topics }, async (db) => {
    const story = await readEntry(db, id);
    const contact = story && (await readContact(db, story.entry.contactId));
    return story && contact && { ...story, contact };
  });
}

export function useEntries(contactId: string) {
  return usePagedRead({ key: ['entries', contactId], topics }, (db, last: LedgerLine | null) =>
    readEntryPage(db, contactId, last),
  );
}

export function useDeletedEntries(contactId: string) {
  return usePagedRead(
    { key: ['deletedEntries', contactId], topics },
    (db, last: EntryPlace | null) => readDeletedPage(db, contactId, last),
  );
}

export function useContactEntrySearch(contactId: string, typed: string) {
  return usePagedRead(
    { key: ['contactEntrySearch', contactId, typed], topics, keepPrevious: true },
    (db, last: EntryPlace | null) => searchContactEntries(db, contactId, typed, last),
  );
}

export function useBookEntrySearch(bookId: string, typed: string) {
  return usePagedRead(
    { key: ['bookEntrySearch', bookId, typed], topics, keepPrevious: true },
    (db, last: EntryPlace | null) => searchBookEntries(db, bookId, typed, last),
  );
}

export function useLedgerTotals(scope: TotalsScope, { from, to }: DayRange) {
  return useRead(
    { key: ['ledgerTotals', scope, from, to], topics: ['LedgerEntry'], keepPrevious: true },
    (db) => readLedgerTotals(db, scope, { from, to }),
  );
}
