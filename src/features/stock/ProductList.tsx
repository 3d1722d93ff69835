import { router } from 'expo-router';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { SearchBox } from '@/components/forms/SearchBox';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import type { Product } from '@/data/schema/trade';
import { useWording } from '@/providers/WordingProvider';

import { ProductRow } from './ProductRow';
import { useProductSearch } from './queries';

interface ProductListProps {
  typed: string;
  onType(text: string): void;
  onChoose(product: Product): void;
}

/** The open shop's products, under a search box and the way to add one. */
export function ProductList({ typed, onType, onChoose }: ProductListProps) {
  const { t } = useWording();
  const found = useProductSearch(typed);
  const hasNoProducts = useProductSearch('').data?.length === 0;
  const add = {
    icon: 'plus',
    variant: 'secondary',
    label: t('stock.newProduct'),
    onPress: () =>
      router.navigate({ pathname: '/products/new', params: typed ? { name: typed } : {} }),
  } as const;

  if (hasNoProducts) {
    return (
      <Notice
        scrollable
        icon="package-variant-closed"
        title={t('stock.empty')}
        message={t('stock.emptyHint')}
        action={add}
      />
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2 px-5 py-1">
        <View className="flex-1">
          <SearchBox label={t('stock.search')} value={typed} onChange={onType} />
        </View>
        <IconButton {...add} />
      </View>
      <Loaded scrollable query={found}>
        {(products) => (
          <List
            key={typed}
            data={products}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ProductRow product={item} onPress={() => onChoose(item)} />}
            onEndReached={found.loadMore}
            ListEmptyComponent={<Notice icon="magnify" title={t('common.nothingFound')} />}
          />
        )}
      </Loaded>
    </>
  );
}
