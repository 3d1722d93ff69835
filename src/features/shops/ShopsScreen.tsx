import { router } from 'expo-router';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { isPersonalShop, selectShop } from '@/data/workspace';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

export function ShopsScreen() {
  const { t } = useWording();
  const { store } = useSession();
  const { shops, shop: openShop } = useWorkspace();
  const [open] = useTask(async (shopId: string) => {
    await selectShop(store, { shopId });
    router.dismissTo('/');
  });

  return (
    <Screen
      title={t('shops.title')}
      floating={{
        icon: 'plus',
        label: t('shops.add'),
        onPress: () => router.navigate('/shops/new'),
      }}
    >
      {shops.map((shop) => (
        <Card key={shop.id} holdsRows className="flex-row items-center">
          <View className="flex-1">
            <Row
              icon={isPersonalShop(shop) ? 'account-outline' : 'storefront-outline'}
              title={shop.name}
              subtitle={shop.address}
              onPress={() => open(shop.id)}
            >
              {shop.id === openShop.id && (
                <Badge tone="green" icon="check" label={t('shops.isOpen')} />
              )}
            </Row>
          </View>
          <IconButton
            icon="pencil-outline"
            label={t('shops.editNamed', { name: shop.name })}
            onPress={() => router.navigate(`/shops/${shop.id}`)}
          />
        </Card>
      ))}
    </Screen>
  );
}
