import { dayOf } from '@bakinama/core/days';

import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/providers/WordingProvider';

/** Returns the function that names an instant: "Today, 9:05 AM". */
export function useMomentName(): (instant: number) => string {
  const format = useFormat();
  const dayName = useDayName();
  return (instant) => `${dayName(dayOf(instant))}, ${format.time(instant)}`;
}
