import { useState } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Choices } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dueSides, sideOf, type DueSide } from '@/data/dues/due';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { dueTitleKey } from './due-title';
import { DueRow } from './DueRow';
import { DueSummary } from './DueSummary';
import { OtherBooks } from './OtherBooks';
import { useDueRound, useDueTotals, useHasDatedDues } from './queries';

/** Under more rows than this, what I owe would be out of sight, so each side gets a chip. */
const SHORT_ROUND = 4;

function Round() {
  const { t } = useWording();
  const { book } = useWorkspace();
  const { here, elsewhere } = useDueTotals();
  const hasDates = useHasDatedDues();
  const [side, setSide] = useState<DueSide>('toGet');
  const isSplit =
    here.length > 1 && here.some((total) => total.side === 'toGet' && total.count > SHORT_ROUND);
  const round = useDueRound(isSplit ? [side] : dueSides);
  const rows = round.error ? [] : (round.data ?? []);
  const namesSections = !isSplit && here.some((total) => total.side === 'toPay');

  const header = (
    <View className="gap-1 pt-1">
      <View className="gap-2">
        {hasDates && <PermissionBanner />}
        <DueSummary totals={here} />
      </View>
      <OtherBooks totals={elsewhere} />
      {isSplit && (
        <Choices
          label={t('dues.show')}
          options={dueSides.map((value) => ({ value, label: t(`dues.${value}Section`) }))}
          value={side}
          onChange={setSide}
        />
      )}
    </View>
  );
  const empty = (
    <Notice
      icon="calendar-check-outline"
      title={t(book.kind === 'personal' ? 'dues.personalEmptyTitle' : 'dues.emptyTitle')}
      message={t('dues.emptyMessage')}
    />
  );

  return (
    <List
      data={rows}
      extraData={namesSections}
      keyExtractor={({ id }) => id}
      onEndReached={round.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="pt-12">
          <Loaded query={round}>{() => empty}</Loaded>
        </View>
      }
      renderItem={({ item, index }) => {
        const above = rows[index - 1];
        const startsSection = namesSections && (!above || sideOf(above) !== sideOf(item));
        return (
          <View>
            {startsSection && <SectionTitle>{t(`dues.${sideOf(item)}Section`)}</SectionTitle>}
            <DueRow contact={item} bookKind={book.kind} />
          </View>
        );
      }}
    />
  );
}

/** The morning round of the open book: everyone whose date is today or has passed. */
export function DuesScreen() {
  const { t } = useWording();
  const { book, shop } = useWorkspace();
  return (
    <Screen
      title={t(dueTitleKey(book.kind))}
      subtitle={book.kind === 'personal' ? book.name : `${shop.name} · ${book.name}`}
      scrolls={false}
    >
      <Round key={book.id} />
    </Screen>
  );
}
