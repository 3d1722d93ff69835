import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

const ledger = { route: 'index', icon: 'notebook-outline', label: 'common.tabLedger' } as const;
const cashbook = {
  route: 'cashbook',
  icon: 'wallet-outline',
  label: 'common.tabCashbook',
} as const;
const stock = { route: 'stock', icon: 'package-variant-closed', label: 'common.tabStock' } as const;
const reports = {
  route: 'reports',
  icon: 'chart-box-outline',
  label: 'common.tabReports',
} as const;
const more = { route: 'more', icon: 'menu', label: 'common.tabMore' } as const;

const shopTabs = [ledger, cashbook, stock, reports, more];
const personalTabs = [ledger, { ...cashbook, label: 'common.tabSpending' } as const, reports, more];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  const tabs = useWorkspace().isPersonalOnly ? personalTabs : shopTabs;
  return (
    <View
      role="navigation"
      style={{ paddingBottom: insets.bottom }}
      className="border-t border-line bg-card"
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {tabs.map(({ route, icon, label }) => {
          const isOpen = state.routes[state.index]?.name === route;
          const tone = isOpen ? 'link' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isOpen}
              aria-label={t(label)}
              onPress={() => navigation.navigate(route)}
              className="min-w-12 shrink grow items-center pt-1"
            >
              <View
                className={`h-8 w-12 items-center justify-center rounded-full ${isOpen ? 'bg-sand' : 'bg-card'}`}
              >
                <Icon name={icon} tone={tone} size={22} />
              </View>
              <Text
                size="tab"
                strong={isOpen}
                tone={tone}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabNavigator() {
  const { isPersonalOnly } = useWorkspace();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {shopTabs.map(({ route }) => (
        <Tabs.Protected key={route} guard={route !== stock.route || !isPersonalOnly}>
          <Tabs.Screen name={route} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
