import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import { memo } from 'react';

import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CashEntry } from '@/data/schema/cash';
import { useDayName } from '@/hooks/use-day-name';
import { categoryName } from '@/i18n/category-name';
import { useWording } from '@/providers/WordingProvider';

interface CashRowProps {
  entry: CashEntry;
  /** False in a day's view, where the time says more. */
  showsDay: boolean;
}

export const CashRow = memo(function CashRow({ entry, showsDay }: CashRowProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  const tone = entry.direction === 'in' ? 'green' : 'red';
  const when = showsDay ? dayName(entry.day) : format.time(entry.date);
  return (
    <Row
      isRuled
      testID="cash-row"
      title={categoryName(t, entry.category)}
      subtitle={compact([when, entry.note]).join(' · ')}
      onPress={() =>
        router.navigate(entry.invoiceId ? `/invoices/${entry.invoiceId}` : `/cash/${entry.id}`)
      }
      trailing={
        <>
          <Money isPrivate paisa={entry.amountPaisa} tone={tone} />
          <Text size="small" tone={tone}>
            {t(`cash.${entry.direction}`)}
          </Text>
        </>
      }
    />
  );
});
