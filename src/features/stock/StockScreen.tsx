import { router } from 'expo-router';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { NewInvoiceButtons } from '@/features/invoices/NewInvoiceButtons';
import { TabScreen } from '@/features/shell/TabScreen';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { ProductList } from './ProductList';

function ShopProducts() {
  const [typed, setTyped] = useState('');
  return (
    <ProductList
      typed={typed}
      onType={setTyped}
      onChoose={({ id }) => router.navigate(`/products/${id}`)}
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
          onPress={() => router.navigate('/invoices')}
        />
      }
      footer={<NewInvoiceButtons />}
    >
      <ShopProducts key={shop.id} />
    </TabScreen>
  );
}
