import type { BookKind } from '@bakinama/core/records';

import { ledgerTerms } from '@/i18n/ledger-terms';
import { useWording } from '@/providers/WordingProvider';

import { Money } from './Money';
import { Text, type Tone } from './Text';

/** Money that is out with a customer is red, like the credit that put it there. */
export function balanceTone(paisa: number): Tone {
  if (paisa === 0) return 'muted';
  return paisa > 0 ? 'red' : 'green';
}

interface BalanceProps {
  paisa: number;
  bookKind: BookKind;
}

/** A contact's balance over the word for its direction, for the right side of a row. */
export function Balance({ paisa, bookKind }: BalanceProps) {
  const { t } = useWording();
  const tone = balanceTone(paisa);
  return (
    <>
      <Money isPrivate paisa={Math.abs(paisa)} tone={tone} />
      <Text size="small" tone={tone}>
        {ledgerTerms(t, bookKind).direction(paisa)}
      </Text>
    </>
  );
}
