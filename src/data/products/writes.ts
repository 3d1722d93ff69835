import { dayOf } from '@bakinama/core/days';
import type { NewRecord } from '@bakinama/core/records';

import { act } from '../store/action';
import type { Store } from '../store/store';

type ProductFields = Omit<NewRecord<'Product'>, 'id' | 'shopId' | 'deleted'>;

interface NewProduct extends ProductFields {
  shopId: string;
  openingQty?: number | null;
}

interface Adjustment {
  productId: string;
  /** Negative takes stock away. */
  qtyDelta: number;
  /** The reason, in the user's words. Only the opening stock has none. */
  note: string | null;
}

function adjustmentAt(date: number, adjustment: Adjustment) {
  return { ...adjustment, reason: 'adjust', date, day: dayOf(date) } as const;
}

export function addProduct(store: Store, { openingQty, ...product }: NewProduct): Promise<string> {
  return act(store, async (action) => {
    const productId = await action.create('Product', { ...product, deleted: false });
    if (openingQty) {
      const opening = { productId, qtyDelta: openingQty, note: null };
      await action.create('StockMove', adjustmentAt(store.now(), opening));
    }
    return productId;
  });
}

/** Pass only what the user changed, so that another phone's edit of the rest survives. */
export function updateProduct(store: Store, id: string, patch: Partial<ProductFields>) {
  return act(store, (action) => action.update('Product', id, patch));
}

/** Invoices keep their own copy of each line's name and cost, so none of them changes. */
export function deleteProduct(store: Store, id: string) {
  return act(store, (action) => action.remove('Product', id));
}

export function adjustStock(
  store: Store,
  adjustment: Adjustment & { note: string },
): Promise<string> {
  return act(store, (action) => action.create('StockMove', adjustmentAt(store.now(), adjustment)));
}
