import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { addProduct, deleteProduct, updateProduct } from '@/data/products/writes';
import type { Product } from '@/data/schema/trade';
import { AmountField } from '@/features/calculator/AmountField';
import { changedValues } from '@/hooks/changed-values';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask, showToast } from '@/stores/feedback';

import { asTyped, productForm } from './product-form';
import { SuggestingField } from './SuggestingField';

const UNITS = ['piece', 'kilo', 'litre', 'packet', 'sack', 'dozen'] as const;

interface ProductFormProps {
  /** Left out for a new product. */
  product?: Product;
  /** What a new product's name starts as. */
  name?: string;
}

export function ProductForm({ product, name }: ProductFormProps) {
  const { t, format } = useWording();
  const { store } = useSession();
  const { shop } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(productForm),
    defaultValues: asTyped(format, product ?? { name, unit: t('stock.piece') }),
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const [submit] = useSubmit(form, async (values) => {
    if (product) await updateProduct(store, product.id, changedValues(form, values));
    else await addProduct(store, { ...values, shopId: shop.id });
    showToast({ kind: 'success', message: t('common.saved'), detail: values.name });
    allowLeaving();
    goBack();
  });

  const [remove] = useTask(async (removed: Product) => {
    const isConfirmed = await ask({
      title: t('stock.deleteTitle', { name: removed.name }),
      message: t('stock.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct(store, removed.id);
    showToast({ kind: 'success', message: t('stock.deleted'), detail: removed.name });
    allowLeaving();
    router.dismissTo('/stock');
  });

  const quantityField = {
    control,
    inputMode: 'decimal',
    placeholder: t('common.optional'),
  } as const;
  return (
    <Screen
      title={t(product ? 'stock.editProduct' : 'stock.newProduct')}
      footer={<Button label={t('common.save')} onPress={submit} className="flex-1" />}
    >
      <TextField control={control} name="name" label={t('stock.name')} autoFocus={!product} />
      <SuggestingField
        control={control}
        name="unit"
        label={t('stock.unit')}
        suggestions={UNITS.map((unit) => t(`stock.${unit}`))}
        autoCapitalize="none"
      />
      <AmountField
        control={control}
        name="buyPricePaisa"
        label={t('stock.buyPrice')}
        placeholder={t('stock.buyPriceHint')}
      />
      <AmountField control={control} name="sellPricePaisa" label={t('stock.sellPrice')} />
      {!product && (
        <TextField {...quantityField} name="openingQty" label={t('stock.openingStock')} />
      )}
      <TextField {...quantityField} name="lowStockAt" label={t('stock.lowStockAt')} />
      {product && (
        <Button
          variant="plainRed"
          icon="trash-can-outline"
          label={t('stock.deleteProduct')}
          onPress={() => remove(product)}
        />
      )}
    </Screen>
  );
}
