import { PERSONAL_SHOP_TYPE } from '@bakinama/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { createShop } from '@/data/shops';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useSubmit } from '@/hooks/use-submit';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { firstBookNames } from './book-names';
import { emptyShopForm, shopForm } from './shop-form';
import { ShopFields } from './ShopFields';

export function FirstShopScreen() {
  const { t, format } = useWording();
  const { store } = useSession();
  const [use, setUse] = useState('shop');
  const isPersonal = use === PERSONAL_SHOP_TYPE;
  const form = useForm({ resolver: zodResolver(shopForm()), defaultValues: emptyShopForm(format) });

  const [submit] = useSubmit(form, async (shop) => {
    const personal = isPersonal && { type: PERSONAL_SHOP_TYPE, address: null };
    await createShop(store, { ...shop, ...personal, bookNames: firstBookNames(t) });
  });

  const uses = [
    { value: 'shop', label: t('shops.forShop') },
    { value: PERSONAL_SHOP_TYPE, label: t('shops.personalOnly') },
  ];
  return (
    <Screen
      title={t('shops.firstTitle')}
      hasBack={false}
      footer={
        <Button
          label={t(isPersonal ? 'shops.startBook' : 'shops.create')}
          onPress={submit}
          className="flex-1"
        />
      }
    >
      <Choices label={t('shops.use')} options={uses} value={use} onChange={setUse} />
      {isPersonal ? (
        <TextField
          control={form.control}
          name="name"
          label={t('shops.yourName')}
          hint={t('shops.personalHint')}
          autoComplete="name"
        />
      ) : (
        <ShopFields control={form.control} />
      )}
      <SignOutButton variant="plain" />
    </Screen>
  );
}
