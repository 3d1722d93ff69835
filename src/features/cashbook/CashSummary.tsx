import type { DayRange } from '@bakinama/core/days';

import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { Panel } from '@/components/ui/Panel';
import type { Book } from '@/data/schema/shops';
import { useWording } from '@/providers/WordingProvider';

import { useCashSummary } from './queries';

export interface SummaryProps {
  book: Book;
  range: DayRange;
}

const onPanel = { tone: 'onPanel', isPrivate: true } as const;

export function CashSummary({ book, range }: SummaryProps) {
  const { t } = useWording();
  return (
    <Loaded query={useCashSummary(book, range)}>
      {({ openingPaisa, inPaisa, outPaisa, closingPaisa, dues }) => (
        <>
          <Panel
            strip={
              <>
                <FigureLine
                  {...onPanel}
                  testID="cash-opening"
                  label={t('cash.opening')}
                  paisa={openingPaisa}
                />
                <FigureLine
                  {...onPanel}
                  testID="cash-in"
                  label={t('cash.cashIn')}
                  paisa={inPaisa}
                />
                <FigureLine
                  {...onPanel}
                  testID="cash-out"
                  label={t('cash.cashOut')}
                  paisa={outPaisa}
                />
              </>
            }
          >
            <FigureLine
              {...onPanel}
              isTotal
              testID="cash-closing"
              label={t('cash.closing')}
              paisa={closingPaisa}
            />
          </Panel>
          {dues && dues.collectedPaisa + dues.paidPaisa > 0 && (
            <Card holdsRows>
              <FigureLine
                isPrivate
                label={t('cash.duesCollected')}
                paisa={dues.collectedPaisa}
                tone="green"
              />
              <FigureLine isPrivate label={t('cash.duesPaid')} paisa={dues.paidPaisa} tone="red" />
              <FigureLine
                isPrivate
                isTotal
                testID="cash-combined"
                label={t('cash.combined')}
                paisa={dues.combinedPaisa}
              />
            </Card>
          )}
        </>
      )}
    </Loaded>
  );
}
