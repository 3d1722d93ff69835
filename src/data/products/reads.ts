import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { matchName } from '../name-match';
import { PAGE_SIZE, pageOf } from '../page';
import { invoices, products, stockMoves, type Product, type StockMove } from '../schema/trade';
import type { Db } from '../store/store';

export interface FoundProduct extends Product {
  rank: number;
}

export interface ListedMove extends StockMove {
  invoiceNumber: string | null;
}

/** Deleted ones too, which an open form may still name. */
export function readProducts(db: Db, ids: string[]): Promise<Product[]> {
  return db.select().from(products).where(inArray(products.id, ids));
}

export async function readProduct(db: Db, id: string): Promise<Product | null> {
  return (await readProducts(db, [id]))[0] ?? null;
}

/** A page of the shop's products that `typed` finds: best match, then by name, after `last`. */
export async function searchProducts(
  db: Db,
  shopId: string,
  typed: string,
  last: FoundProduct | null,
) {
  const { where, rank } = matchName(products, typed);
  const columns = { ...getTableColumns(products), rank };
  // Without a rank in front, the index gives the order and only one page is read.
  const keys = [...(typed === '' ? [] : (['rank'] as const)), 'searchKey', 'id'] as const;
  const order = keys.map((key) => columns[key]);
  const isLater = last ? sql`${order} > ${keys.map((key) => last[key])}` : undefined;
  const rows: FoundProduct[] = await db
    .select(columns)
    .from(products)
    .where(and(eq(products.shopId, shopId), eq(products.deleted, false), where, isLater))
    .orderBy(...order)
    .limit(PAGE_SIZE);
  return pageOf(rows, (product) => product);
}

/** A page of a product's stock moves, newest first, starting after `last`. */
export async function readMovePage(db: Db, productId: string, last: ListedMove | null) {
  const { date, id } = stockMoves;
  const isOlder = last ? sql`(${date}, ${id}) < (${last.date}, ${last.id})` : undefined;
  const rows: ListedMove[] = await db
    .select({ ...getTableColumns(stockMoves), invoiceNumber: invoices.number })
    .from(stockMoves)
    .leftJoin(invoices, eq(invoices.id, stockMoves.invoiceId))
    .where(and(eq(stockMoves.productId, productId), isOlder))
    .orderBy(desc(date), desc(id))
    .limit(PAGE_SIZE);
  return pageOf(rows, (move) => move);
}
