import { router } from 'expo-router';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { NewInvoiceButtons } from '../invoices/NewInvoiceButtons';
import { TabScreen } from '../shell/TabScreen';
import { ProductList } from './ProductList';

function ShopProducts() {
  const [typed, setTyped] = useState('');
  return (
    <ProductList
      typed={typed}
      onType={setTyped}
      onChoose={({ id }) => router.push(`/products/${id}`)}
    />
  );
}

export function StockScreen() {
  const { t } = useWording();
  const { shop } = useWorkspace();
  return (
    <TabScreen
      title={t('common.tabStock')}
      subtitle={shop.name}
      scrolls={false}
      actions={
        <Chip
          icon="receipt-text-outline"
          label={t('invoices.title')}
          onPress={() => router.push('/invoices')}
        />
      }
      footer={<NewInvoiceButtons />}
    >
      <ShopProducts key={shop.id} />
    </TabScreen>
  );
}
