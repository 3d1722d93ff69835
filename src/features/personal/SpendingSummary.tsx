import type { DayRange } from '@bakinama/core/days';
import type { CashDirection } from '@bakinama/core/records';
import { sumBy } from 'es-toolkit/math';

import { Loaded } from '@/components/feedback/Loaded';
import { FigureLine } from '@/components/ui/FigureLine';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { CategoryTotal } from '@/data/cash/reads';
import type { Book } from '@/data/schema/shops';
import { useWording } from '@/providers/WordingProvider';

import { CategoryBars } from './CategoryBars';
import { useCategoryTotals } from './queries';

interface SpendingSummaryProps {
  book: Book;
  range: DayRange;
}

/** A household's month: what was spent, against what came in, and on what. */
export function SpendingSummary({ book, range }: SpendingSummaryProps) {
  const { t } = useWording();

  function render(totals: CategoryTotal[]) {
    const sum = (way: CashDirection) =>
      sumBy(totals, ({ direction, paisa }) => (direction === way ? paisa : 0));
    const leftPaisa = sum('in') - sum('out');
    return (
      <>
        <Panel
          strip={
            <>
              <FigureLine isPrivate tone="onPanel" label={t('cash.in')} paisa={sum('in')} />
              <FigureLine
                isPrivate
                tone="onPanel"
                testID="left-over"
                label={t(leftPaisa < 0 ? 'personal.overspent' : 'personal.left')}
                paisa={Math.abs(leftPaisa)}
              />
            </>
          }
        >
          <Text size="small" tone="onPanel">
            {t('personal.spent')}
          </Text>
          <Money isPrivate testID="spent" size="title" tone="onPanel" paisa={sum('out')} />
        </Panel>
        <CategoryBars totals={totals} />
      </>
    );
  }

  return <Loaded query={useCategoryTotals(book.id, range)}>{render}</Loaded>;
}
