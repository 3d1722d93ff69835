import type { Control } from 'react-hook-form';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { useWording } from '@/providers/WordingProvider';

import type { ShopValues, TypedShop } from './shop-form';

const shopTypes = [
  'grocery',
  'pharmacy',
  'clothing',
  'hardware',
  'food',
  'wholesale',
  'other',
] as const;

interface ShopFieldsProps {
  control: Control<TypedShop, unknown, ShopValues>;
}

export function ShopFields({ control }: ShopFieldsProps) {
  const { t } = useWording();
  const types = shopTypes.map((value) => ({ value, label: t(`shops.${value}`) }));
  return (
    <>
      <TextField control={control} name="name" label={t('shops.name')} autoCapitalize="words" />
      <ChoiceField control={control} name="type" label={t('shops.type')} options={types} />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
