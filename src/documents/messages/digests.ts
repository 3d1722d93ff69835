import { dayOf, instantAt, shiftDay } from '@bakinama/core/days';
import { groupBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { dueSides, sideOf } from '@/data/dues/due';
import type { DatedDue } from '@/data/dues/reads';
import type { PlannedNotification } from '@/device/devices';
import type { Wording } from '@/i18n/wording';

/** iOS holds 64 notifications. */
const MAX_DIGESTS = 60;
const NAMED_PEOPLE = 3;

/** A line for each side: its total, then the first few people. */
function digestBody({ t, format }: Wording, dues: DatedDue[]): string {
  const money = (paisa: number) => format.money(Math.abs(paisa));
  return dueSides
    .flatMap((side) => {
      const people = dues.filter((due) => sideOf(due) === side);
      if (people.length === 0) return [];
      const names = people
        .slice(0, NAMED_PEOPLE)
        .map((due) => (people.length === 1 ? due.name : `${due.name} ${money(due.balancePaisa)}`));
      const count = people.length - names.length;
      if (count > 0) names.push(t('reminders.others', { count }));
      const total = money(sumBy(people, (due) => due.balancePaisa));
      return `${t(`dues.${side}`)} ${total}: ${names.join(', ')}`;
    })
    .join('\n');
}

interface DigestTiming {
  now: number;
  /** `HH:mm` */
  reminderTime: string;
}

/**
 * The wanted schedule: one digest a day, from the first day on which anyone is due. People stay in
 * every later digest, because a phone may drop any one of them. `dues` has the largest first.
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
  let body = '';
  return range(MAX_DIGESTS).map((offset) => {
    const day = shiftDay(firstDay, offset);
    if (day in joining) {
      body = digestBody(
        wording,
        dues.filter((due) => due.day <= day),
      );
    }
    return { id: `dues-${day}`, fireAt: instantAt(day, reminderTime), title, body };
  });
}
