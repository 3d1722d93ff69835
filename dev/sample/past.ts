import { dayOf } from '@bakinama/core/days';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Store } from '@/data/store/store';

export const DAYS = 60;

const OPENS_AT_MINUTE = 8 * 60;

/** A moment some minutes after the shop opened, never in the future, and the store as it was then. */
export function past(store: Store, daysAgo: number, minutesOpen = 0) {
  const opened = addMinutes(
    startOfDay(subDays(store.now(), daysAgo)),
    OPENS_AT_MINUTE + minutesOpen,
  );
  const date = Math.min(opened.getTime(), store.now());
  return { storeThen: { ...store, now: () => date }, dated: { date, day: dayOf(date) } };
}

/** Goes round a list, so that the sample varies and is the same every time. */
export function nth<T>(items: readonly T[], position: number): T {
  return items[position % items.length] as T;
}
