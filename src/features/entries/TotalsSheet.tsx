import { entryPurposes, entryTypes, type BookKind } from '@bakinama/core/records';
import { View } from 'react-native';

import { Loaded } from '@/components/feedback/Loaded';
import { Sheet } from '@/components/feedback/Sheet';
import { PeriodPicker } from '@/components/forms/PeriodPicker';
import { FigureLine } from '@/components/ui/FigureLine';
import type { TotalsScope } from '@/data/entries/totals';
import { usePeriod } from '@/hooks/use-period';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { entryTone } from './kinds';
import { useLedgerTotals } from './queries';

const ALL_KINDS = entryPurposes.flatMap((purpose) => entryTypes.map((type) => ({ type, purpose })));

interface TotalsSheetProps {
  scope: TotalsScope;
  bookKind: BookKind;
  onClose(): void;
}

/** Credit given and received in a period. Each other purpose that occurred has its own line. */
export function TotalsSheet({ scope, bookKind, onClose }: TotalsSheetProps) {
  const { t } = useWording();
  const terms = ledgerTerms(t, bookKind);
  const [period, setPeriod] = usePeriod('contactId' in scope ? 'month' : 'day');
  const query = useLedgerTotals(scope, period);
  return (
    <Sheet title={t('entries.totals')} onClose={onClose}>
      <View className="min-h-64 gap-2">
        <PeriodPicker kinds={['day', 'month', 'year', 'all']} value={period} onChange={setPeriod} />
        <Loaded query={query}>
          {(totals) =>
            ALL_KINDS.map(({ type, purpose }) => {
              const paisa = totals[purpose][type];
              const isMain = purpose === 'regular';
              return (
                (isMain || paisa > 0) && (
                  <FigureLine
                    key={purpose + type}
                    testID={`total-${purpose}-${type}`}
                    label={terms.entry({ type, purpose })}
                    paisa={paisa}
                    isTotal={isMain}
                    tone={isMain ? entryTone(type) : 'ink'}
                  />
                )
              );
            })
          }
        </Loaded>
      </View>
    </Sheet>
  );
}
