import { View } from 'react-native';

import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { stockLevel } from '@/data/products/stock-level';
import type { Product } from '@/data/schema/trade';
import { useWording } from '@/providers/WordingProvider';

import { stockText } from './stock-text';
import { StockBadge } from './StockBadge';

interface ProductRowProps {
  product: Product;
  onPress(): void;
}

export function ProductRow({ product, onPress }: ProductRowProps) {
  const { t, format } = useWording();
  const stock = (
    <>
      <Text strong tone={stockLevel(product) === 'negative' ? 'red' : 'ink'} className="text-right">
        {stockText(format, product)}
      </Text>
      <StockBadge product={product} />
    </>
  );
  return (
    <Row testID="product-row" isRuled title={product.name} trailing={stock} onPress={onPress}>
      <View className="flex-row flex-wrap gap-x-2">
        {(['buy', 'sell'] as const).map((side) => (
          <Text key={side} size="small" tone="muted">
            {t(`stock.${side}`)}{' '}
            <Money
              paisa={product[`${side}PricePaisa`]}
              isPrivate={side === 'buy'}
              strong={false}
              size="small"
              tone="muted"
            />
          </Text>
        ))}
      </View>
    </Row>
  );
}
