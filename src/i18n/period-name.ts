import type { Period } from '@bakinama/core/days';

import type { Wording } from './wording';

/** "January 2027", "All time", "1 Jan 2027 – 7 Jan 2027". */
export function periodName({ t, format }: Wording, { kind, from, to }: Period): string {
  if (kind === 'all') return t('common.allTime');
  return kind === 'custom'
    ? `${format.shortDay(from)} – ${format.shortDay(to)}`
    : format[kind](from);
}
