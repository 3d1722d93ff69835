import type { Day } from '@bakinama/core/days';
import {
  invoiceNumber,
  invoiceProblem,
  invoiceTotals,
  type InvoiceFigures,
} from '@bakinama/core/invoice';
import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import { and, asc, desc, eq } from 'drizzle-orm';

import { postEntry } from '../entries/writes';
import { readProducts } from '../products/reads';
import { contacts } from '../schema/ledger';
import { books, shops } from '../schema/shops';
import { act } from '../store/action';
import type { Db, Store } from '../store/store';
import { postingsOf } from './postings';
import { readNextInvoiceNo } from './reads';

/** Its name, unit and cost come from the product, as that is when the invoice is saved. */
type ProductLine = Pick<InvoiceLine, 'qty' | 'unitPricePaisa'> & { productId: string };

interface NewInvoice extends Omit<InvoiceFigures, 'lines'> {
  shopId: string;
  kind: InvoiceKind;
  contactId?: string | null;
  lines: (ProductLine | InvoiceLine)[];
  date: number;
  day: Day;
  /** This install's, from its session. */
  invoiceMark: string;
}

async function completeLines(db: Db, { shopId, kind, lines }: NewInvoice): Promise<InvoiceLine[]> {
  const ids = lines.flatMap(({ productId }) => productId ?? []);
  const products = await readProducts(db, ids);

  function described(line: ProductLine | InvoiceLine): InvoiceLine {
    if (!line.productId && 'name' in line) return line;
    const product = products.find(({ id }) => id === line.productId);
    if (product?.shopId !== shopId) throw new Error('The product is not one of this shop');
    return {
      ...line,
      name: product.name,
      unit: product.unit,
      unitCostPaisa: product.buyPricePaisa,
    };
  }
  return lines
    .map(described)
    .map((line) => (kind === 'sale' ? line : { ...line, unitCostPaisa: line.unitPricePaisa }));
}

async function readShopWithCashBook(db: Db, shopId: string) {
  const found = await db
    .select({ shop: shops, cashBookId: books.id })
    .from(shops)
    .innerJoin(books, eq(books.shopId, shops.id))
    .where(and(eq(shops.id, shopId), eq(books.kind, 'cash')))
    .orderBy(desc(books.isMain), asc(books.id))
    .get();
  if (!found) throw new Error('Only a shop with a cash book can make invoices');
  return found;
}

async function requireShopContact(db: Db, shopId: string, contactId: string): Promise<void> {
  const contact = await db
    .select({ id: contacts.id })
    .from(contacts)
    .innerJoin(books, eq(books.id, contacts.bookId))
    .where(and(eq(contacts.id, contactId), eq(books.shopId, shopId), eq(books.kind, 'ledger')))
    .get();
  if (!contact) throw new Error('The contact is not in a ledger of this shop');
}

/** Writes an invoice with its stock, cash and ledger postings as one action. Returns its id. */
export function saveInvoice(store: Store, typed: NewInvoice): Promise<string> {
  return act(store, async (action) => {
    const { shopId, contactId, invoiceMark } = typed;
    const draft = { ...typed, lines: await completeLines(action.tx, typed) };
    const problem = invoiceProblem(draft);
    if (problem) throw new Error(`The invoice breaks a rule: ${problem}`);
    if (contactId) await requireShopContact(action.tx, shopId, contactId);

    const { shop, cashBookId } = await readShopWithCashBook(action.tx, shopId);
    const runningNo = await readNextInvoiceNo(action.tx, shop);
    const { totalPaisa, paidPaisa } = invoiceTotals(draft);
    const invoice = {
      ...draft,
      id: store.newId(),
      number: invoiceNumber(shop.invoicePrefix, runningNo, invoiceMark),
      runningNo,
      totalPaisa,
      paidPaisa,
      status: 'active' as const,
    };

    const { stock, cash, ledger } = postingsOf(invoice);
    await action.create('Invoice', invoice);
    for (const move of stock) await action.create('StockMove', move);
    if (cash) await action.create('CashEntry', { ...cash, bookId: cashBookId, deleted: false });
    if (ledger && contactId) await postEntry(action, { ...ledger, contactId });
    return invoice.id;
  });
}
