import { addCashEntry } from '@/data/cash/writes';
import { addContact } from '@/data/contacts/writes';
import { saveInvoice } from '@/data/invoices/save';
import { addProduct } from '@/data/products/writes';
import type { Store } from '@/data/store/store';
import type { Workspace } from '@/data/workspace';

import { DAYS, nth, past } from './past';

/** Name, unit, and the buy and sell prices in taka. */
const catalogue = [
  ['মিনিকেট চাল', 'কেজি', 64, 72],
  ['মসুর ডাল', 'কেজি', 118, 135],
  ['সয়াবিন তেল', 'লিটার', 162, 178],
  ['চিনি', 'কেজি', 112, 125],
  ['আটা', 'কেজি', 46, 55],
  ['ডিম', 'হালি', 42, 50],
  ['পেঁয়াজ', 'কেজি', 52, 65],
  ['লবণ', 'প্যাকেট', 34, 42],
  ['চা পাতা', 'প্যাকেট', 98, 120],
  ['গায়ে মাখার সাবান', 'পিস', 48, 60],
] as const;

const RESTOCK_EVERY_DAYS = 10;

interface Stocked {
  productId: string;
  buyPricePaisa: number;
  sellPricePaisa: number;
  /** Since the last purchase. */
  sold: number;
}

export async function fillTrade(
  store: Store,
  { shop, book, cashBook }: Workspace,
  customerIds: string[],
) {
  const start = past(store, DAYS);
  const supplierId = await addContact(start.storeThen, {
    bookId: book.id,
    name: 'মেসার্স সততা ট্রেডার্স',
    role: 'supplier',
    address: 'বড় বাজার',
  });
  const products: Stocked[] = [];
  for (const [name, unit, buy, sell] of catalogue) {
    const prices = { buyPricePaisa: buy * 100, sellPricePaisa: sell * 100 };
    const productId = await addProduct(start.storeThen, {
      shopId: shop.id,
      name,
      unit,
      ...prices,
      lowStockAt: 45,
      openingQty: 120,
    });
    products.push({ productId, ...prices, sold: 0 });
  }

  function cash(daysAgo: number, direction: 'in' | 'out', category: string, taka: number) {
    const { storeThen, dated } = past(store, daysAgo, 180);
    return addCashEntry(storeThen, {
      bookId: cashBook.id,
      direction,
      category,
      amountPaisa: taka * 100,
      ...dated,
    });
  }
  await cash(DAYS, 'in', 'other', 15_000);

  const invoice = { shopId: shop.id, discountPaisa: 0, invoiceMark: '' };
  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo--) {
    const { storeThen, dated } = past(store, daysAgo, 90);
    const basket = [0, 3, 5, 9].map((offset) => ({
      product: nth(products, daysAgo + offset),
      qty: nth([20, 12, 30, 15, 25, 18, 28], daysAgo + offset),
    }));
    for (const { product, qty } of basket) product.sold += qty;
    await saveInvoice(storeThen, {
      ...invoice,
      ...dated,
      kind: 'sale',
      lines: basket.map(({ product, qty }) => ({
        productId: product.productId,
        qty,
        unitPricePaisa: product.sellPricePaisa,
      })),
      contactId: daysAgo % 3 === 0 ? nth(customerIds, daysAgo) : null,
    });

    if (daysAgo % RESTOCK_EVERY_DAYS === 8) {
      const lines = products
        .filter(({ sold }) => sold > 0)
        .map(({ productId, sold, buyPricePaisa }) => ({
          productId,
          qty: sold,
          unitPricePaisa: buyPricePaisa,
        }));
      const paidPaisa = daysAgo < RESTOCK_EVERY_DAYS ? 50_000_00 : undefined;
      await saveInvoice(storeThen, {
        ...invoice,
        ...dated,
        kind: 'purchase',
        contactId: supplierId,
        lines,
        paidPaisa,
      });
      for (const product of products) product.sold = 0;
    }

    await cash(daysAgo, 'out', nth(['snacks', 'transport'], daysAgo), nth([60, 120, 45], daysAgo));
    if (dated.day.endsWith('-05')) await cash(daysAgo, 'out', 'rent', 3500);
    if (dated.day.endsWith('-12')) await cash(daysAgo, 'out', 'bills', 860);
  }
}
