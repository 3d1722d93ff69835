import { dayOf } from '@bakinama/core/days';

import { readInvoice } from '@/data/invoices/reads';
import { saveInvoice } from '@/data/invoices/save';
import { readProduct } from '@/data/products/reads';
import { addProduct } from '@/data/products/writes';
import { act } from '@/data/store/action';

/** Short ways to trade in one shop, on one phone's store. */
export function counterOf({ store, shopId, bookId, account = { invoiceMark: '' } }) {
  const invoice = (kind) => async (lines, fields?) => {
    const id = await saveInvoice(store, {
      shopId,
      kind,
      lines,
      discountPaisa: 0,
      date: store.now(),
      day: dayOf(store.now()),
      invoiceMark: account.invoiceMark,
      ...fields,
    });
    return store.read((db) => readInvoice(db, id));
  };
  return {
    sell: invoice('sale'),
    buy: invoice('purchase'),
    product: (fields?) =>
      addProduct(store, {
        shopId,
        name: 'চাল',
        unit: 'কেজি',
        buyPricePaisa: 40_00,
        sellPricePaisa: 50_00,
        openingQty: 10,
        ...fields,
      }),
    contact: (fields?) =>
      act(store, (action) =>
        action.create('Contact', {
          bookId,
          name: 'মোহন',
          archived: false,
          deleted: false,
          ...fields,
        }),
      ),
    stockOf: async (id) => (await store.read((db) => readProduct(db, id))).stockThousandths / 1000,
  };
}

export function line(productId, qty, unitPricePaisa = 50_00) {
  return { productId, qty, unitPricePaisa };
}

export function freeLine(qty, unitPricePaisa, fields?) {
  return { name: 'মজুরি', qty, unitPricePaisa, unitCostPaisa: 0, ...fields };
}
