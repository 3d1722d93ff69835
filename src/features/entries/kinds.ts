import type { EntryType } from '@bakinama/core/records';

import type { ContactInBook } from '@/data/contacts/reads';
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

/** The entries that get a contact's main buttons, and those that wait in the menu. */
export function kindsFor({ bookKind, role }: ContactInBook) {
  if (bookKind === 'personal') return { usual: [...LENDING, ...BORROWING], others: [] };
  return role === 'supplier'
    ? { usual: BORROWING, others: LENDING }
    : { usual: LENDING, others: BORROWING };
}

/** What goes out is red, and what comes in is green. */
export function entryTone(type: EntryType) {
  return type === 'credit' ? 'red' : 'green';
}

export const paidNowLabels = { credit: 'entries.paidNow', payment: 'entries.iPaidNow' } as const;

export const entryIcons = { credit: 'arrow-top-right', payment: 'arrow-bottom-left' } as const;
