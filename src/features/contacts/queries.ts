import type { ContactCursor } from '@/data/contacts/list';
import { readContact } from '@/data/contacts/reads';
import { readRepeats, type Candidate } from '@/data/contacts/repeats';
import { searchContacts } from '@/data/contacts/search';
import { usePagedRead, useRead } from '@/hooks/use-read';

export function useContact(id: string) {
  return useRead({ key: ['contact', id], topics: ['Contact', 'Shop'] }, (db) =>
    readContact(db, id),
  );
}

/** With nothing typed it finds everyone, the most recent first. */
export function useContactSearch(bookIds: string[], typed: string) {
  return usePagedRead(
    { key: ['contactSearch', bookIds, typed], topics: ['Contact'], keepPrevious: true },
    (db, cursor: ContactCursor | null) => searchContacts(db, bookIds, typed, cursor),
  );
}

export function useRepeats(candidate: Candidate) {
  return useRead({ key: ['repeats', candidate], topics: ['Contact'], keepPrevious: true }, (db) =>
    readRepeats(db, candidate),
  );
}
