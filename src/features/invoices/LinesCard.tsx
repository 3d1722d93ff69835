import { invoiceTotals } from '@bakinama/core/invoice';
import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import type { Product } from '@/data/schema/trade';
import { useProducts } from '@/features/stock/queries';
import { useWording } from '@/providers/WordingProvider';

import { LineRow } from './LineRow';
import { StockWarning } from './StockWarning';

/** A line with its place on the invoice. A new one's index is one past the last. */
export interface PlacedLine {
  index: number;
  line: InvoiceLine;
  product?: Product;
}

interface LinesCardProps {
  kind: InvoiceKind;
  lines: InvoiceLine[];
  onOpen(line: PlacedLine): void;
}

/** Memoised, so that typing in another field does not draw every line again. */
export const LinesCard = memo(function LinesCard({ kind, lines, onOpen }: LinesCardProps) {
  const { t } = useWording();
  const products = useProducts(lines.flatMap(({ productId }) => productId ?? [])).data;
  const { subtotalPaisa } = invoiceTotals({ lines, discountPaisa: 0 });

  function renderLine(line: InvoiceLine, index: number) {
    const product = products?.find(({ id }) => id === line.productId);
    return (
      <LineRow key={index} line={line} onPress={() => onOpen({ index, line, product })}>
        {product && kind === 'sale' && <StockWarning product={product} lines={lines} />}
      </LineRow>
    );
  }
  return (
    <Card holdsRows>
      {lines.map(renderLine)}
      <View className="py-2">
        <FigureLine label={t('invoices.subtotal')} paisa={subtotalPaisa} />
      </View>
    </Card>
  );
});
