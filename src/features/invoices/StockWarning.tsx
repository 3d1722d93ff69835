import type { InvoiceLine } from '@bakinama/core/records';

import { Text } from '@/components/ui/Text';
import { stockAfterSale } from '@/data/products/stock-level';
import type { Product } from '@/data/schema/trade';
import { quantityText } from '@/i18n/invoice-terms';
import { useWording } from '@/providers/WordingProvider';

interface StockWarningProps {
  product: Product;
  /** Every line of the sale, since several may name the product. */
  lines: Pick<InvoiceLine, 'productId' | 'qty'>[];
}

/** Shown if a sale takes the product below zero, which is allowed. */
export function StockWarning({ product, lines }: StockWarningProps) {
  const { t, format } = useWording();
  const left = stockAfterSale(product, lines);
  if (left >= 0) return null;
  return (
    <Text role="alert" size="small" tone="red">
      {t('invoices.belowZero', { quantity: quantityText(format, left, product.unit) })}
    </Text>
  );
}
