import type { Day } from '@bakinama/core/days';

import type { Wording } from '@/i18n/wording';

import { figure, remark, text, type Tone } from './content';
import type { Pager } from './pager';
import { startTable, type TableLayout } from './table';

interface Side {
  title: string;
  tone: Tone;
}

interface AccountLayout<Row> extends Omit<TableLayout, 'columns'> {
  rises: Side;
  falls: Side;
  totalTitle: string;
  showChange(change: number): string;
  showTotal(total: number): string;
  describe(row: Row): { what: string; note: string | null; change: number };
}

/** Dated rises and falls with the balance after each: a contact's ledger, cash or stock. */
export function startAccountTable<Row extends { day: Day }>(
  pager: Pager,
  { t, format }: Wording,
  layout: AccountLayout<Row>,
) {
  const { rises, falls, showChange, showTotal } = layout;
  const table = startTable(pager, t, {
    ...layout,
    columns: [
      { title: t('common.date'), width: 98 },
      { title: t('documents.details') },
      { title: rises.title, width: 96, isRight: true },
      { title: falls.title, width: 96, isRight: true },
      { title: layout.totalTitle, width: 128, isRight: true },
    ],
  });

  function add(row: Row) {
    const { what, note, change } = layout.describe(row);
    const amount = figure(showChange(Math.abs(change)), 'body', (change > 0 ? rises : falls).tone);
    const cells = [
      figure(format.shortDay(row.day), 'small', 'muted'),
      [text(what), remark(note)],
      change > 0 ? amount : [],
      change > 0 ? [] : amount,
      figure(showTotal(table.total() + change)),
    ];
    table.add(cells, change);
  }
  return { add, close: table.close };
}
