import type { Day, DayRange } from '@bakinama/core/days';
import { and, between, eq, getTableColumns, lt, ne, sql } from 'drizzle-orm';

import type { EntryPlace } from '../entries/order';
import { cashEntries } from '../schema/cash';
import { contacts, ledgerEntries, type Contact } from '../schema/ledger';
import { invoices, products, stockMoves, type Product } from '../schema/trade';
import type { Db } from '../store/store';
import { BATCH_SIZE, restOfPeriod, timeOrder } from './batch';
import { sumOf } from './sum';

type Counter = (db: Db) => PromiseLike<number>;

/** Short jobs that together count the rows which a download reads, to measure its progress. */
export function recordCounters({ from, to }: DayRange): Counter[] {
  function entriesOf(table: typeof ledgerEntries | typeof cashEntries): Counter {
    return (db) => db.$count(table, and(between(table.day, from, to), ne(table.signedPaisa, 0)));
  }
  return [
    (db) => db.$count(contacts),
    entriesOf(ledgerEntries),
    entriesOf(cashEntries),
    // Products are read for the stock list, and again for their moves.
    (db) => db.$count(products, eq(products.deleted, false)),
    (db) => db.$count(products),
    (db) => db.$count(stockMoves, between(stockMoves.day, from, to)),
    (db) => db.$count(invoices, between(invoices.day, from, to)),
  ];
}

/** By name. Deleted contacts too, because their entries still count in every total. */
export function readContactBatch(db: Db, bookId: string, last: Contact | null) {
  const order = [contacts.searchKey, contacts.id];
  const follows = last ? sql`${order} > ${[last.searchKey, last.id]}` : undefined;
  return db
    .select()
    .from(contacts)
    .where(and(eq(contacts.bookId, bookId), follows))
    .orderBy(...order)
    .limit(BATCH_SIZE);
}

export function readCashBatch(db: Db, bookId: string, range: DayRange, last: EntryPlace | null) {
  return db
    .select()
    .from(cashEntries)
    .where(
      and(
        eq(cashEntries.bookId, bookId),
        eq(cashEntries.deleted, false),
        restOfPeriod(cashEntries, range, last),
      ),
    )
    .orderBy(...timeOrder(cashEntries))
    .limit(BATCH_SIZE);
}

export function readProductBatch(
  db: Db,
  { shopId, deleted }: Pick<Product, 'shopId' | 'deleted'>,
  last: Product | null,
) {
  const order = [products.searchKey, products.id];
  const follows = last ? sql`${order} > ${[last.searchKey, last.id]}` : undefined;
  return db
    .select()
    .from(products)
    .where(and(eq(products.shopId, shopId), eq(products.deleted, deleted), follows))
    .orderBy(...order)
    .limit(BATCH_SIZE);
}

/** In thousandths. */
export async function readStockBefore(db: Db, productId: string, firstDay: Day): Promise<number> {
  const [before] = await db
    .select({ thousandths: sumOf(stockMoves.deltaThousandths) })
    .from(stockMoves)
    .where(and(eq(stockMoves.productId, productId), lt(stockMoves.day, firstDay)));
  return before?.thousandths ?? 0;
}

export function readMoveBatch(db: Db, productId: string, range: DayRange, last: EntryPlace | null) {
  const { day, date, id } = stockMoves;
  const follows = last ? sql`${[date, id]} > ${[last.date, last.id]}` : undefined;
  return db
    .select({ ...getTableColumns(stockMoves), invoiceNumber: invoices.number })
    .from(stockMoves)
    .leftJoin(invoices, eq(invoices.id, stockMoves.invoiceId))
    .where(and(eq(stockMoves.productId, productId), between(day, range.from, range.to), follows))
    .orderBy(date, id)
    .limit(BATCH_SIZE);
}

export function readInvoiceBatch(db: Db, shopId: string, range: DayRange, last: EntryPlace | null) {
  return db
    .select({ ...getTableColumns(invoices), contactName: contacts.name })
    .from(invoices)
    .leftJoin(contacts, eq(contacts.id, invoices.contactId))
    .where(
      and(
        eq(invoices.shopId, shopId),
        eq(invoices.status, 'active'),
        restOfPeriod(invoices, range, last),
      ),
    )
    .orderBy(...timeOrder(invoices))
    .limit(BATCH_SIZE);
}

export type PrintedInvoice = Awaited<ReturnType<typeof readInvoiceBatch>>[number];
