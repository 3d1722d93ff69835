import { daysBetween, type Day } from '@bakinama/core/days';

import { useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

const nearDays = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Returns the function that names a day as people say it: "Today", "Yesterday", "7 Jan". */
export function useDayName(): (day: Day) => string {
  const { t, format } = useWording();
  const today = useToday();
  return (day) => {
    const near = nearDays[daysBetween(today, day) + 1];
    return near ? t(near) : format.shortDay(day, today);
  };
}
