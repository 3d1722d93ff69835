import { readContactPage, type ContactCursor, type ContactListing } from '@/data/contacts/list';
import { searchContacts } from '@/data/contacts/search';
import { readBookBalances, readUnsettledBookIds } from '@/data/contacts/totals';
import { usePagedRead, useRead } from '@/hooks/use-read';

const topics = ['Contact'] as const;

export function useBookBalances(bookId: string) {
  return useRead({ key: ['bookBalances', bookId], topics }, (db) => readBookBalances(db, bookId));
}

export function useUnsettledBookIds(bookIds: string[]) {
  return useRead({ key: ['unsettledBooks', bookIds], topics }, (db) =>
    readUnsettledBookIds(db, bookIds),
  );
}

/** The listing, or with something typed, whoever it finds in the whole book. */
export function useLedgerContacts(listing: ContactListing, typed: string) {
  return usePagedRead(
    { key: ['ledgerContacts', listing, typed], topics, keepPrevious: true },
    (db, cursor: ContactCursor | null) =>
      typed
        ? searchContacts(db, [listing.bookId], typed, cursor)
        : readContactPage(db, listing, cursor),
  );
}
