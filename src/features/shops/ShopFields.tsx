import { addressInput, nameInput } from '@bakinama/core/input/fields';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { useWording } from '@/providers/WordingProvider';

const shopTypes = [
  'grocery',
  'pharmacy',
  'clothing',
  'hardware',
  'food',
  'wholesale',
  'other',
] as const;

export const shopForm = z.object({ name: nameInput, type: z.string(), address: addressInput });

export const emptyShopForm = { name: '', type: 'grocery', address: '' };

interface ShopFieldsProps {
  control: Control<z.input<typeof shopForm>, unknown, z.output<typeof shopForm>>;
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
