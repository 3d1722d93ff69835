import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day, `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type PeriodKind = 'day' | 'month' | 'year' | 'all' | 'custom';

export interface Period extends DayRange {
  kind: PeriodKind;
}

/** The day that the phone's calendar shows at this instant. */
export function dayOf(instant: number | Date): Day {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

export function shiftMonth(day: Day, months: number): Day {
  return dayOf(addMonths(parseISO(day), months));
}

/** Positive when `to` is the later day. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** The day's place in a week that starts on Saturday, from 0. */
export function weekdayOf(day: Day): number {
  return (parseISO(day).getDay() + 1) % 7;
}

/** The instant at which the phone's clock shows `time` (`HH:mm`) on `day`. */
export function instantAt(day: Day, time: string): number {
  return parseISO(`${day}T${time}`).getTime();
}

/** The `date` and `day` of a row put on `day`, at the time of day that `instant` has. */
export function datedOn(day: Day, instant: number): { date: number; day: Day } {
  return { date: addDays(instant, daysBetween(dayOf(instant), day)).getTime(), day };
}

/** The period of this kind that holds `day`. A custom one starts as the month so far. */
export function periodAround(kind: PeriodKind, day: Day): Period {
  const monthStart = `${day.slice(0, 7)}-01`;
  switch (kind) {
    case 'day':
      return { kind, from: day, to: day };
    case 'month':
      return { kind, from: monthStart, to: dayOf(endOfMonth(parseISO(day))) };
    case 'year':
      return { kind, from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
    case 'all':
      return { kind, from: '0001-01-01', to: '9999-12-31' };
    case 'custom':
      return { kind, from: monthStart, to: day };
  }
}

/** The day, month or year that lies `steps` after this one. */
export function shiftPeriod({ kind, from }: Period, steps: number): Period {
  const months = kind === 'year' ? steps * 12 : steps;
  return periodAround(kind, kind === 'day' ? shiftDay(from, steps) : shiftMonth(from, months));
}

/** No date may lie more than a year ahead. */
export function latestAllowedDay(today: Day): Day {
  return shiftMonth(today, 12);
}
