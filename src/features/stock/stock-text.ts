import type { Formatter } from '@bakinama/core/format';
import { fromThousandths, toThousandths } from '@bakinama/core/money';

import type { Product } from '@/data/schema/trade';
import { quantityText } from '@/i18n/invoice-terms';

/** A product's stock with its unit, now or after a change. */
export function stockText(format: Formatter, product: Product, qtyDelta = 0): string {
  const qty = fromThousandths(product.stockThousandths + toThousandths(qtyDelta));
  return quantityText(format, qty, product.unit);
}
