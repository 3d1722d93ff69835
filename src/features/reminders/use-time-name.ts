import { instantAt } from '@bakinama/core/days';

import { useToday } from '@/providers/contexts';
import { useFormat } from '@/providers/WordingProvider';

/** Returns the function that names a time of day (`HH:mm`) as people say it: "9:00 AM". */
export function useTimeName(): (time: string) => string {
  const format = useFormat();
  const today = useToday();
  return (time) => format.time(instantAt(today, time));
}
