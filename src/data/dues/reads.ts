import type { Day } from '@bakinama/core/days';
import { and, asc, count, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { PAGE_SIZE, pageOf } from '../page';
import { contacts, type Contact } from '../schema/ledger';
import type { Db } from '../store/store';
import { isDueOn, sideOf, type DueSide } from './due';

const { id, bookId, name, balancePaisa, nextPayDate } = contacts;

const isEverDue = isDueOn('9999-12-31');

export interface DueTotal {
  bookId: string;
  side: DueSide;
  count: number;
  /** Without a sign. */
  paisa: number;
}

/** One total for each side of each book that has dues, in every shop. */
export function readDueTotals(db: Db, today: Day): Promise<DueTotal[]> {
  const side = sql<DueSide>`iif(${balancePaisa} > 0, 'toGet', 'toPay')`;
  return db
    .select({ bookId, side, count: count(), paisa: sql<number>`abs(sum(${balancePaisa}))` })
    .from(contacts)
    .where(isDueOn(today))
    .groupBy(bookId, side)
    .orderBy(bookId, side);
}

interface DueRound {
  bookId: string;
  today: Day;
  sides: readonly DueSide[];
}

const largestFirst = {
  toGet: { isOnSide: gt(balancePaisa, 0), order: desc, follows: lt },
  toPay: { isOnSide: lt(balancePaisa, 0), order: asc, follows: gt },
};

/** A page of a book's dues, one side after the other, each from its largest balance down. */
export async function readDuePage(db: Db, round: DueRound, last: Contact | null) {
  const rows: Contact[] = [];
  for (const side of round.sides.slice(last ? round.sides.indexOf(sideOf(last)) : 0)) {
    if (rows.length === PAGE_SIZE) break;
    const { isOnSide, order, follows } = largestFirst[side];
    const isUnread =
      last && sideOf(last) === side
        ? follows(sql`(${balancePaisa}, ${id})`, sql`(${last.balancePaisa}, ${last.id})`)
        : undefined;
    const found = await db
      .select()
      .from(contacts)
      .where(and(eq(bookId, round.bookId), isDueOn(round.today), isOnSide, isUnread))
      .orderBy(order(balancePaisa), order(id))
      .limit(PAGE_SIZE - rows.length);
    rows.push(...found);
  }
  return pageOf(rows, (contact) => contact);
}

export interface DatedDue {
  name: string;
  balancePaisa: number;
  day: Day;
}

/** Every open balance that has a date, past or future, in every book. */
export function readDatedDues(db: Db): Promise<DatedDue[]> {
  return db
    .select({ name, balancePaisa, day: sql<Day>`${nextPayDate}` })
    .from(contacts)
    .where(isEverDue)
    .orderBy(nextPayDate);
}

export async function hasDatedDues(db: Db): Promise<boolean> {
  return (await db.select({ id }).from(contacts).where(isEverDue).limit(1)).length > 0;
}
