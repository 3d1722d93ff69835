import { periodAround, type Period, type PeriodKind } from '@bakinama/core/days';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import { useToday } from '@/providers/contexts';

/** A chosen period. Until the user picks another one, it follows today across midnight. */
export function usePeriod(firstKind: PeriodKind) {
  const today = useToday();
  const [chosen, setChosen] = useState<Period | PeriodKind>(firstKind);
  function choose(period: Period) {
    setChosen(isEqual(period, periodAround(period.kind, today)) ? period.kind : period);
  }
  return [typeof chosen === 'string' ? periodAround(chosen, today) : chosen, choose] as const;
}
