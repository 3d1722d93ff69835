import { sql } from 'drizzle-orm';

import { contacts, type Contact } from '../schema/ledger';

const { archived, deleted, balancePaisa } = contacts;

/** In the list, on Due today and in reminders. */
export const isListed = sql`(NOT ${archived} AND NOT ${deleted})`;

/** Listed or archived. A contact deleted here may get an entry on another phone. */
export const isReachable = sql`(NOT ${deleted} OR ${balancePaisa} <> 0)`;

/** Out of the list but in the totals, as is a deleted contact that has a balance. */
export const isArchived = sql`(${isReachable} AND NOT ${isListed})`;

/** The same three cases for a row that has been read. */
export function standingOf(contact: Pick<Contact, 'archived' | 'deleted' | 'balancePaisa'>) {
  if (contact.deleted && contact.balancePaisa === 0) return 'deleted';
  return contact.archived || contact.deleted ? 'archived' : 'listed';
}
