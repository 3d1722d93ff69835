import { dayOf, instantAt, shiftDay } from '@bakinama/core/days';
import { groupBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { dueSides, sideOf, type DueSide } from '@/data/dues/due';
import type { DatedDue } from '@/data/dues/reads';
import type { PlannedNotification } from '@/device/devices';
import type { Wording } from '@/i18n/wording';

/** iOS holds 64 notifications. */
const MAX_DIGESTS = 60;
const NAMED_PEOPLE = 3;

/** One side's dues so far. Only the few who are named are kept. */
interface Tally {
  side: DueSide;
  count: number;
  paisa: number;
  largest: DatedDue[];
}

function sizeOf(due: DatedDue): number {
  return Math.abs(due.balancePaisa);
}

function withNewcomers({ side, count, paisa, largest }: Tally, dues: DatedDue[]): Tally {
  const newcomers = dues.filter((due) => sideOf(due) === side);
  return {
    side,
    count: count + newcomers.length,
    paisa: paisa + sumBy(newcomers, sizeOf),
    largest: [...largest, ...newcomers]
      .sort((a, b) => sizeOf(b) - sizeOf(a))
      .slice(0, NAMED_PEOPLE),
  };
}

function lineOf({ t, format }: Wording, { side, count, paisa, largest }: Tally): string {
  const names = largest.map((due) =>
    count === 1 ? due.name : `${due.name} ${format.money(sizeOf(due))}`,
  );
  if (count > NAMED_PEOPLE) names.push(t('reminders.others', { count: count - NAMED_PEOPLE }));
  return `${t(`dues.${side}`)} ${format.money(paisa)}: ${names.join(', ')}`;
}

interface DigestTiming {
  now: number;
  /** `HH:mm` */
  reminderTime: string;
}

/**
 * The wanted schedule: one digest a day, from the first day on which anyone is due. People stay in
 * every later digest, because a phone may drop any one of them.
 */
export function planDigests(
  wording: Wording,
  dues: DatedDue[],
  { now, reminderTime }: DigestTiming,
): PlannedNotification[] {
  const today = dayOf(now);
  const soonest = instantAt(today, reminderTime) > now ? today : shiftDay(today, 1);
  const joining = groupBy(dues, ({ day }) => (day < soonest ? soonest : day));
  const [firstDay] = Object.keys(joining).sort();
  if (!firstDay) return [];

  const title = wording.t('reminders.digestTitle');
  let tallies = dueSides.map((side): Tally => ({ side, count: 0, paisa: 0, largest: [] }));
  let body = '';
  return range(MAX_DIGESTS).map((offset) => {
    const day = shiftDay(firstDay, offset);
    const newcomers = joining[day];
    if (newcomers) {
      tallies = tallies.map((tally) => withNewcomers(tally, newcomers));
      body = tallies.flatMap((tally) => (tally.count > 0 ? lineOf(wording, tally) : [])).join('\n');
    }
    return { id: `dues-${day}`, fireAt: instantAt(day, reminderTime), title, body };
  });
}
