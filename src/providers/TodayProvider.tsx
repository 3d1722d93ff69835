import { dayOf } from '@bakinama/core/days';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useForeground } from '@/hooks/use-foreground';

import { TodayContext } from './contexts';

/** Looking often, and not waiting for midnight, also follows a clock that the user corrects. */
const CHECK_EVERY_MS = 5000;

export function TodayProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  useForeground(() => setToday(dayOf(Date.now())));
  useEffect(() => {
    const timer = setInterval(() => setToday(dayOf(Date.now())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return <TodayContext value={today}>{children}</TodayContext>;
}
