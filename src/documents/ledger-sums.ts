import type { EntryKind } from '@/data/entries/kinds';
import type { LedgerTotals } from '@/data/entries/totals';

const kindsInOrder: EntryKind[] = [
  { purpose: 'regular', type: 'credit' },
  { purpose: 'regular', type: 'payment' },
  { purpose: 'debt', type: 'payment' },
  { purpose: 'debt', type: 'credit' },
  { purpose: 'opening', type: 'credit' },
  { purpose: 'opening', type: 'payment' },
  { purpose: 'writeOff', type: 'payment' },
  { purpose: 'writeOff', type: 'credit' },
];

/** A line for each kind of entry, every loan before its repayment. */
export function ledgerSums(totals: LedgerTotals, labelOf: (kind: EntryKind) => string) {
  return kindsInOrder.map((kind) => ({
    ...kind,
    label: labelOf(kind),
    paisa: totals[kind.purpose][kind.type],
    tone: kind.type === 'credit' ? ('red' as const) : ('green' as const),
  }));
}
