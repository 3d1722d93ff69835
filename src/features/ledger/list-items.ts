import type { ContactSummary } from '@/data/contacts/list';
import type { FoundEntry } from '@/data/entries/search';

/** When entries are found too, this many contacts show, so that the entries stay in reach. */
const CONTACTS_ABOVE_ENTRIES = 5;

export type ListItem = { id: string } & (
  | { kind: 'contact'; contact: ContactSummary }
  | { kind: 'entry'; entry: FoundEntry }
  | { kind: 'moreContacts' }
  | { kind: 'entriesTitle' }
);

interface Found {
  contacts: ContactSummary[];
  /** Further pages of contacts are still to be read. */
  hasMoreContacts: boolean;
  entries: FoundEntry[];
  showsEveryone: boolean;
}

/** The home list's rows: contacts, then the entries that a search found. */
export function listItems({
  contacts,
  hasMoreContacts,
  entries,
  showsEveryone,
}: Found): ListItem[] {
  const people = contacts.map((contact): ListItem => ({
    kind: 'contact',
    id: contact.id,
    contact,
  }));
  if (entries.length === 0 || (showsEveryone && hasMoreContacts)) return people;

  if (!showsEveryone && people.length > CONTACTS_ABOVE_ENTRIES) {
    people.splice(CONTACTS_ABOVE_ENTRIES, Infinity, { kind: 'moreContacts', id: 'moreContacts' });
  }
  return [
    ...people,
    { kind: 'entriesTitle', id: 'entriesTitle' },
    ...entries.map((entry): ListItem => ({ kind: 'entry', id: entry.id, entry })),
  ];
}
