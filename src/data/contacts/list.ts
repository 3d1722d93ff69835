import { shiftDay, type Day } from '@bakinama/core/days';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { isDueOn } from '../dues/due';
import { PAGE_SIZE, pageOf, type Page } from '../page';
import { contacts, type Contact } from '../schema/ledger';
import type { SqlValue } from '../store/connection';
import type { Db } from '../store/store';
import { isArchived, isListed } from './conditions';

export const contactSorts = ['recent', 'name', 'balance'] as const;
export const contactFilters = ['all', 'owesMe', 'iOwe', 'overdue', 'archived'] as const;

type ContactSort = (typeof contactSorts)[number];
export type ContactFilter = (typeof contactFilters)[number];

export interface ContactListing {
  bookId: string;
  sort: ContactSort;
  filter: ContactFilter;
  today: Day;
}

const summaryFields = [
  'id',
  'bookId',
  'name',
  'role',
  'phone',
  'photoUrl',
  'address',
  'nextPayDate',
  'archived',
  'deleted',
  'balancePaisa',
  'lastEntryDay',
] as const;

/** What a row of a list shows. */
export type ContactSummary = Pick<Contact, (typeof summaryFields)[number]>;
export const summaryColumns = pick(getTableColumns(contacts), summaryFields);

/** The values by which the last row of a page was ordered. */
export type ContactCursor = SqlValue[];

interface Order {
  by: (Column | SQL)[];
  direction: typeof asc;
}

/** A page of the contacts that meet `condition`. The id settles ties in their order. */
export async function readOrderedPage(
  db: Db,
  condition: SQL | undefined,
  { by, direction }: Order,
  cursor: ContactCursor | null,
): Promise<Page<ContactSummary, ContactCursor>> {
  const order = [...by, contacts.id];
  const rows = await db
    .select({ ...summaryColumns, place: sql<string>`json_array${order}` })
    .from(contacts)
    .where(
      and(
        condition,
        cursor ? sql`${order} ${sql.raw(direction === asc ? '>' : '<')} ${cursor}` : undefined,
      ),
    )
    .orderBy(...order.map(direction))
    .limit(PAGE_SIZE);
  return pageOf(rows, ({ place }) => JSON.parse(place) as ContactCursor);
}

const { balancePaisa } = contacts;

function conditionOf({ filter, today }: ContactListing): SQL | undefined {
  switch (filter) {
    case 'all':
      return isListed;
    case 'owesMe':
      return and(isListed, gt(balancePaisa, 0));
    case 'iOwe':
      return and(isListed, lt(balancePaisa, 0));
    case 'overdue':
      return isDueOn(shiftDay(today, -1));
    case 'archived':
      return isArchived;
  }
}

function orderOf({ sort, filter }: ContactListing): Order {
  switch (sort) {
    case 'recent':
      return { by: [contacts.activeAt], direction: desc };
    case 'name':
      return { by: [contacts.searchKey], direction: asc };
    case 'balance':
      return { by: [balancePaisa], direction: filter === 'iOwe' ? asc : desc };
  }
}

export function readContactPage(db: Db, listing: ContactListing, cursor: ContactCursor | null) {
  const condition = and(eq(contacts.bookId, listing.bookId), conditionOf(listing));
  return readOrderedPage(db, condition, orderOf(listing), cursor);
}
