import type { BookKind } from '@bakinama/core/records';
import { View } from 'react-native';

import { Balance } from '@/components/ui/Balance';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { ContactFilter } from '@/data/contacts/list';
import type { BookBalances } from '@/data/contacts/totals';
import { useWording } from '@/providers/WordingProvider';

interface ArchivedRowProps {
  balances: BookBalances;
  bookKind: BookKind;
  filter: ContactFilter;
  onPress(): void;
}

/** The list's last row, with which its balances add up to the panel's. */
export function ArchivedRow({ balances, bookKind, filter, onPress }: ArchivedRowProps) {
  const { t } = useWording();
  const count = balances.archivedCount;
  const isAll = filter === 'all';
  const amounts = [
    isAll || filter === 'owesMe' ? balances.archivedReceivablePaisa : 0,
    isAll || filter === 'iOwe' ? -balances.archivedPayablePaisa : 0,
  ].filter((paisa) => paisa !== 0);
  if (isAll ? count === 0 : amounts.length === 0) return null;

  return (
    <Row
      testID="archived-row"
      title={t('ledger.archived')}
      subtitle={isAll ? t('ledger.people', { count }) : null}
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-full bg-line">
          <Icon name="archive-outline" size={20} />
        </View>
      }
      trailing={amounts.map((paisa) => (
        <Balance key={paisa} paisa={paisa} bookKind={bookKind} />
      ))}
      onPress={onPress}
    />
  );
}
