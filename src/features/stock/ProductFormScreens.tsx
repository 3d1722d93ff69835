import { useLocalSearchParams } from 'expo-router';

import { RecordScreen } from '@/features/shell/RecordScreen';
import { useWording } from '@/providers/WordingProvider';

import { ProductForm } from './ProductForm';
import { useProduct } from './queries';

export function NewProductScreen() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <ProductForm name={name} />;
}

export function EditProductScreen() {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('stock.editProduct')} query={useProduct(id)}>
      {(product) => <ProductForm product={product} />}
    </RecordScreen>
  );
}
