import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { stockLevel } from '@/data/products/stock-level';
import type { Product } from '@/data/schema/trade';
import { useWording } from '@/providers/WordingProvider';

interface StockBadgeProps {
  product: Product;
}

/** Says that the stock is low or below zero, and nothing while there is enough. */
export function StockBadge({ product }: StockBadgeProps) {
  const { t } = useWording();
  const level = stockLevel(product);
  if (level === 'enough') return null;
  return (
    <View>
      <Badge label={t(`stock.${level}`)} tone={level === 'negative' ? 'red' : 'ink'} />
    </View>
  );
}
