import type { PrintedEntry } from '@/data/reports/statement';
import type { Wording } from '@/i18n/wording';

import { startAccountTable } from './paper/account-table';
import type { Block } from './paper/content';
import type { Pager } from './paper/pager';
import type { Voice } from './voices';

interface LedgerLayout {
  voice: Voice;
  /** Null leaves out the line that brings the balance forward. */
  openingPaisa: number | null;
  caption?: Block[];
}

/** One contact's entries with their running balances. */
export function startLedgerTable(
  pager: Pager,
  wording: Wording,
  { voice, openingPaisa, caption }: LedgerLayout,
) {
  const { money } = wording.format;
  return startAccountTable<PrintedEntry>(pager, wording, {
    caption,
    opening: { label: voice.broughtForward, total: openingPaisa },
    rises: { title: voice.creditColumn, tone: 'red' },
    falls: { title: voice.paymentColumn, tone: 'green' },
    totalTitle: voice.balanceColumn,
    showChange: money,
    showTotal: (paisa) => (paisa < 0 ? `${voice.ownerOwes} ${money(-paisa)}` : money(paisa)),
    describe: (entry) => ({
      what: voice.entry(entry),
      note: entry.note,
      change: entry.signedPaisa,
    }),
  });
}
