import { optionalSumInput } from '@bakinama/core/calculator/amount';
import { signedPaisa } from '@bakinama/core/money';
import type { BookKind } from '@bakinama/core/records';
import { useWatch } from 'react-hook-form';

import { balanceTone } from '@/components/ui/Balance';
import { FigureLine } from '@/components/ui/FigureLine';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import type { EntryFormState } from './entry-form';

function paisaIn(typed: string | null): number {
  return optionalSumInput.safeParse(typed ?? '').data ?? 0;
}

interface ResultingBalanceProps {
  control: EntryFormState['control'];
  bookKind: BookKind;
  balancePaisa: number;
}

/** What the balance will be if the form is saved as it stands. */
export function ResultingBalance({ control, bookKind, balancePaisa }: ResultingBalanceProps) {
  const { t } = useWording();
  const isCramped = useIsCramped();
  const [type, amount, paidNow] = useWatch({ control, name: ['type', 'amount', 'paidNow'] });
  const after =
    balancePaisa + signedPaisa({ type, amountPaisa: paisaIn(amount) - paisaIn(paidNow) });
  return (
    <FigureLine
      isTotal={!isCramped}
      testID="resulting-balance"
      label={t('entries.onceSaved', { direction: ledgerTerms(t, bookKind).direction(after) })}
      paisa={Math.abs(after)}
      tone={balanceTone(after)}
    />
  );
}
