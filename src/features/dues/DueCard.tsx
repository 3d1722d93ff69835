import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAreRemindersOff } from '@/features/reminders/permission';
import { useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { dueTitleKey } from './due-title';
import { useDueTotals, useHasDatedDues } from './queries';

interface QuietDayProps {
  /** How many are due in other books. */
  elsewhere: number;
}

/** With nobody due in this book, names the reason there may still be to open the page. */
function QuietDay({ elsewhere }: QuietDayProps) {
  const { t } = useWording();
  const areOff = useAreRemindersOff();
  const hasDates = useHasDatedDues();
  const quiet = t(areOff && hasDates ? 'reminders.off' : 'dues.nobody');
  return (
    <Text size="small" tone="muted">
      {elsewhere > 0 ? t('dues.elsewhere', { count: elsewhere }) : quiet}
    </Text>
  );
}

/** The home screen's line that leads to Due today, with how many are due and how much. */
export function DueCard() {
  const { t, format } = useWording();
  const { book } = useWorkspace();
  const { here, elsewhere, isRead } = useDueTotals();
  const count = sumBy(here, (total) => total.count);
  const namesSides = here.some(({ side }) => side === 'toPay');

  return (
    <Touchable
      testID="due-card"
      onPress={() => router.navigate('/dues')}
      className={`min-h-12 flex-row items-center gap-2 rounded-control border pl-3 pr-1 ${count > 0 ? 'border-sand bg-sand' : 'border-line bg-card'}`}
    >
      {count > 0 ? (
        <View className="min-w-6 items-center rounded-full bg-brand px-2">
          <Text strong size="small" tone="onFill">
            {format.number(count)}
          </Text>
        </View>
      ) : (
        <Icon name="bell-outline" tone="link" size={22} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text strong size="small">
          {t(dueTitleKey(book.kind))}
        </Text>
        <View className="ml-auto items-end">
          {here.map(({ side, paisa }) => (
            <View key={side} className="flex-row items-center gap-1">
              {namesSides && (
                <Text size="small">
                  {t(side === 'toGet' ? 'dues.onlyToGet' : 'dues.onlyToPay')}
                </Text>
              )}
              <Money isPrivate paisa={paisa} size={here.length > 1 ? 'small' : 'body'} />
            </View>
          ))}
          {isRead && count === 0 && (
            <QuietDay elsewhere={sumBy(elsewhere, (total) => total.count)} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
