import { router } from 'expo-router';

import { createShop } from '@/data/shops';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { firstBookNames } from './book-names';
import { emptyShopForm } from './shop-form';
import { ShopFormScreen } from './ShopFormScreen';

export function NewShopScreen() {
  const { t, format } = useWording();
  const { store } = useSession();
  return (
    <ShopFormScreen
      title={t('shops.add')}
      initial={emptyShopForm(format)}
      onSave={(shop) => createShop(store, { ...shop, bookNames: firstBookNames(t) })}
      onDone={() => router.dismissTo('/')}
    />
  );
}
