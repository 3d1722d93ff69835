import type { CashDirection } from '@bakinama/core/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Loaded, type Loadable } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { PeriodPicker } from '@/components/forms/PeriodPicker';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { SpendingSummary } from '@/features/personal/SpendingSummary';
import { TabScreen } from '@/features/shell/TabScreen';
import { usePeriod } from '@/hooks/use-period';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { CashBookMenu } from './CashBookMenu';
import { CashRow } from './CashRow';
import { CashSummary } from './CashSummary';
import { useCashEntries } from './queries';

interface NoEntriesProps {
  query: Loadable<unknown>;
  isPersonal: boolean;
}

function NoEntries({ query, isPersonal }: NoEntriesProps) {
  const { t } = useWording();
  const message = t(isPersonal ? 'personal.loansApart' : 'cash.emptyMessage');
  // The summary's spinner stands for the rows too.
  if (!query.data && !query.error) return null;
  return (
    <Loaded query={query}>
      {() => <Notice icon="wallet-outline" title={t('cash.emptyTitle')} message={message} />}
    </Loaded>
  );
}

function OpenCashBook() {
  const { t } = useWording();
  const { cashBook, shop } = useWorkspace();
  const isPersonal = cashBook.kind === 'personal';
  const [period, setPeriod] = usePeriod(isPersonal ? 'month' : 'day');
  const [isChoosing, setIsChoosing] = useState(false);
  const entries = useCashEntries(cashBook.id, period);
  const Summary = isPersonal ? SpendingSummary : CashSummary;

  function add(direction: CashDirection) {
    const shownDay = period.kind === 'day' && { day: period.from };
    router.navigate({ pathname: '/cash/new', params: { direction, ...shownDay } });
  }

  return (
    <TabScreen
      title={cashBook.name}
      subtitle={isPersonal ? t('common.tabSpending') : shop.name}
      onTitlePress={() => setIsChoosing(true)}
      scrolls={false}
      footer={
        <>
          <Button
            variant="red"
            icon="minus"
            label={t('cash.out')}
            onPress={() => add('out')}
            className="flex-1"
          />
          <Button
            variant="green"
            icon="plus"
            label={t('cash.in')}
            onPress={() => add('in')}
            className="flex-1"
          />
        </>
      }
    >
      <List
        data={entries.error ? [] : entries.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CashRow entry={item} showsDay={period.kind !== 'day'} />}
        onEndReached={entries.loadMore}
        ListHeaderComponent={
          <View className="gap-2 pb-1">
            <PeriodPicker kinds={['day', 'month']} value={period} onChange={setPeriod} />
            {!entries.error && <Summary book={cashBook} range={period} />}
          </View>
        }
        ListEmptyComponent={<NoEntries query={entries} isPersonal={isPersonal} />}
      />
      {isChoosing && <CashBookMenu onClose={() => setIsChoosing(false)} />}
    </TabScreen>
  );
}

export function CashbookScreen() {
  // Each book starts at its own period, and never shows the last book's rows.
  return <OpenCashBook key={useWorkspace().cashBook.id} />;
}
