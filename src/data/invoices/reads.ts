import type { InvoiceKind } from '@bakinama/core/records';
import { and, desc, eq, getTableColumns, max, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object';

import { PAGE_SIZE, pageOf } from '../page';
import { contacts, type Contact } from '../schema/ledger';
import { shops, type Shop } from '../schema/shops';
import { invoices, type Invoice } from '../schema/trade';
import type { Db, Topic } from '../store/store';

export const invoiceTopics: Topic[] = ['Invoice', 'Contact', 'Shop'];

/** An invoice with both its parties: all that a screen, a PDF or a receipt shows. */
export interface FullInvoice extends Invoice {
  shop: Shop;
  contact: Contact | null;
}

export interface ListedInvoice extends Omit<Invoice, 'lines'> {
  contactName: string | null;
}

const isItsContact = eq(contacts.id, invoices.contactId);

export async function readInvoice(db: Db, id: string): Promise<FullInvoice | null> {
  const found = await db
    .select({ ...getTableColumns(invoices), shop: shops, contact: contacts })
    .from(invoices)
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .leftJoin(contacts, isItsContact)
    .where(eq(invoices.id, id))
    .get();
  return found ?? null;
}

/** A page of a shop's invoices, deleted ones too, newest first, starting after `last`. */
export async function readInvoicePage(
  db: Db,
  { shopId, kind }: { shopId: string; kind?: InvoiceKind },
  last: ListedInvoice | null,
) {
  const { day, date, id } = invoices;
  const isOlder = last
    ? sql`(${day}, ${date}, ${id}) < (${last.day}, ${last.date}, ${last.id})`
    : undefined;
  const rows: ListedInvoice[] = await db
    .select({ ...omit(getTableColumns(invoices), ['lines']), contactName: contacts.name })
    .from(invoices)
    .leftJoin(contacts, isItsContact)
    .where(and(eq(invoices.shopId, shopId), kind && eq(invoices.kind, kind), isOlder))
    .orderBy(desc(day), desc(date), desc(id))
    .limit(PAGE_SIZE);
  return pageOf(rows, (invoice) => invoice);
}

/** The running number that the shop's next invoice gets. A deleted invoice's is never reused. */
export async function readNextInvoiceNo(
  db: Db,
  shop: Pick<Shop, 'id' | 'nextInvoiceNo'>,
): Promise<number> {
  const used = await db
    .select({ highest: max(invoices.runningNo) })
    .from(invoices)
    .where(eq(invoices.shopId, shop.id))
    .get();
  return Math.max(shop.nextInvoiceNo, (used?.highest ?? 0) + 1);
}
