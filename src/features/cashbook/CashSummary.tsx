import type { DayRange } from '@bakinama/core/days';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Card } from '@/components/ui/Card';
import { FigureLine } from '@/components/ui/FigureLine';
import { Money } from '@/components/ui/Money';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import type { Book } from '@/data/schema/shops';
import { useWording } from '@/providers/WordingProvider';

import { useCashSummary } from './queries';

interface PanelFigureProps {
  label: string;
  paisa: number;
  testID: string;
}

function PanelFigure({ label, ...amount }: PanelFigureProps) {
  return (
    <View>
      <Text size="small" tone="onPanel">
        {label}
      </Text>
      <Money isPrivate size="small" tone="onPanel" {...amount} />
    </View>
  );
}

interface CashSummaryProps {
  book: Book;
  range: DayRange;
}

export function CashSummary({ book, range }: CashSummaryProps) {
  const { t } = useWording();
  return (
    <Loaded query={useCashSummary(book, range)}>
      {({ openingPaisa, inPaisa, outPaisa, closingPaisa, dues }) => (
        <>
          <Panel
            strip={
              <View className="flex-row flex-wrap justify-between gap-x-2">
                <PanelFigure testID="cash-opening" label={t('cash.opening')} paisa={openingPaisa} />
                <PanelFigure testID="cash-in" label={t('cash.cashIn')} paisa={inPaisa} />
                <PanelFigure testID="cash-out" label={t('cash.cashOut')} paisa={outPaisa} />
              </View>
            }
          >
            <FigureLine
              isPrivate
              isTotal
              tone="onPanel"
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
