import { fromThousandths, toThousandths } from '@bakinama/core/money';
import type { InvoiceLine } from '@bakinama/core/records';
import { sumBy } from 'es-toolkit/math';

import type { Product } from '../schema/trade';

export function stockLevel({ stockThousandths, lowStockAt }: Product) {
  if (stockThousandths < 0) return 'negative';
  return lowStockAt !== null && stockThousandths <= toThousandths(lowStockAt) ? 'low' : 'enough';
}

/** What is left of a product once every one of these lines that names it is sold. */
export function stockAfterSale(product: Product, lines: Pick<InvoiceLine, 'productId' | 'qty'>[]) {
  const sold = sumBy(lines, (line) =>
    line.productId === product.id ? toThousandths(line.qty) : 0,
  );
  return fromThousandths(product.stockThousandths - sold);
}
