import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/FigureLine';
import { List } from '@/components/ui/List';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/data/schema/trade';
import { RecordScreen } from '@/features/shell/RecordScreen';
import { useWording } from '@/providers/WordingProvider';

import { AdjustSheet } from './AdjustSheet';
import { MoveRow } from './MoveRow';
import { useProduct, useStockMoves } from './queries';
import { stockText } from './stock-text';
import { StockBadge } from './StockBadge';

interface ProductProps {
  product: Product;
}

function Summary({ product }: ProductProps) {
  const { t, format } = useWording();
  const prices = (
    <>
      <FigureLine
        isPrivate
        tone="onPanel"
        label={t('stock.buyPrice')}
        paisa={product.buyPricePaisa}
      />
      <FigureLine tone="onPanel" label={t('stock.sellPrice')} paisa={product.sellPricePaisa} />
    </>
  );
  return (
    <View className="gap-2 pt-1">
      {product.deleted && <Banner tone="red" message={t('stock.deleted')} />}
      <Panel strip={prices}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
          <Text size="small" tone="onPanel">
            {t('stock.inStock')}
          </Text>
          <StockBadge product={product} />
        </View>
        <Text strong size="title" tone="onPanel" testID="product-stock">
          {stockText(format, product)}
        </Text>
      </Panel>
      <SectionTitle>{t('stock.moves')}</SectionTitle>
    </View>
  );
}

function ProductDetail({ product }: ProductProps) {
  const { t } = useWording();
  const moves = useStockMoves(product.id);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const buttons = (
    <>
      <Button
        variant="secondary"
        label={t('common.edit')}
        onPress={() => router.navigate(`/products/${product.id}/edit`)}
        className="grow"
      />
      <Button
        label={t('stock.adjust')}
        onPress={() => setIsAdjusting(true)}
        className="shrink grow"
      />
    </>
  );
  return (
    <Screen title={product.name} scrolls={false} footer={!product.deleted && buttons}>
      <List
        tabIndex={0}
        data={moves.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MoveRow move={item} unit={product.unit} />}
        onEndReached={moves.loadMore}
        ListHeaderComponent={<Summary product={product} />}
        ListEmptyComponent={
          <Loaded query={moves}>
            {() => (
              <Text tone="muted" className="py-2">
                {t('stock.noMoves')}
              </Text>
            )}
          </Loaded>
        }
      />
      {isAdjusting && <AdjustSheet product={product} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
}

export function ProductScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('stock.product')} query={useProduct(id)}>
      {(product) => <ProductDetail product={product} />}
    </RecordScreen>
  );
}
