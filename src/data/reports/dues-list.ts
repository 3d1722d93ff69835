import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit/array';

import { isArchived } from '../contacts/conditions';
import { contacts } from '../schema/ledger';
import type { Book } from '../schema/shops';
import type { Db, Topic } from '../store/store';
import { readIssuer } from './issuer';

const { name, phone, nextPayDate, balancePaisa } = contacts;

export const duesListTopics: Topic[] = ['Contact', 'LedgerEntry', 'Shop', 'User'];

/** Everyone in a book who has a balance, the largest first. Archived people count, as in its totals. */
export async function readDuesList(db: Db, book: Book) {
  const people = await db
    .select({
      name,
      phone,
      nextPayDate,
      balancePaisa,
      isArchived: sql`${isArchived}`.mapWith(Boolean),
    })
    .from(contacts)
    .where(and(eq(contacts.bookId, book.id), ne(balancePaisa, 0)))
    .orderBy(desc(sql`abs(${balancePaisa})`), contacts.searchKey, contacts.id);
  const [receivable, payable] = partition(people, (person) => person.balancePaisa > 0);
  return { book, issuer: await readIssuer(db, book.id), receivable, payable };
}

export type DuesList = Awaited<ReturnType<typeof readDuesList>>;
