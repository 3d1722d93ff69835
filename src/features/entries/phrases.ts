import type { BookKind } from '@bakinama/core/records';

import type { EntryKind } from '@/data/entries/kinds';
import { ledgerTerms } from '@/i18n/ledger-terms';
import type { Wording } from '@/i18n/wording';

/** "Owes you ৳300.00", or "Settled". */
export function balanceText({ t, format }: Wording, bookKind: BookKind, paisa: number): string {
  const direction = ledgerTerms(t, bookKind).direction(paisa);
  return paisa === 0 ? direction : `${direction} ${format.money(Math.abs(paisa))}`;
}

/** "Gave credit ৳500.00" */
export function entryText(
  { t, format }: Wording,
  bookKind: BookKind,
  entry: EntryKind & { amountPaisa: number },
): string {
  return `${ledgerTerms(t, bookKind).entry(entry)} ${format.money(entry.amountPaisa)}`;
}
