import type { EntryType } from '@bakinama/core/records';

import type { EntryKind } from '@/data/entries/kinds';

/** Giving credit, and being paid. */
export const LENDING: EntryKind[] = [
  { type: 'credit', purpose: 'regular' },
  { type: 'payment', purpose: 'regular' },
];

/** Taking credit, and paying. */
export const BORROWING: EntryKind[] = [
  { type: 'payment', purpose: 'debt' },
  { type: 'credit', purpose: 'debt' },
];

/** What goes out is red, and what comes in is green. */
export function entryTone(type: EntryType) {
  return type === 'credit' ? 'red' : 'green';
}
