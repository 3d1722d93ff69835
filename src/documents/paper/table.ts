import type { TFunction } from 'i18next';

import { figure, text, type Block } from './content';
import type { Pager } from './pager';
import { heightOf, row, tableRow, type Cell, type Column } from './row';

/** Wide enough for any sum at full size. */
const SUM_COLUMN = { width: 260, isRight: true };

/** A table starts on a page only where a few lines fit under its head. */
const FIRST_LINES_HEIGHT = 100;

export interface TableLayout {
  columns: (Column & { title: string })[];
  /** Stands over the head on every page. */
  caption?: Block[];
  /** Writes the running total. Given, the total is carried from page to page. */
  showTotal?(total: number): string;
  /** The total before the first row, and what to call it. A null total gets no line. */
  opening?: { label: string; total: number | null };
}

/** A table that repeats its head, and carries its running total, on every page that it reaches. */
export function startTable(pager: Pager, t: TFunction, layout: TableLayout) {
  const { columns, caption = [], showTotal, opening } = layout;
  const titles = columns.map(({ title }) => text(title, 'strong'));
  const head = [...caption, row(columns, titles, 'head')];
  let total = opening?.total ?? 0;

  function totalLine(label: string): Block[] {
    if (!showTotal) return [];
    const cells = [text(label, 'strong'), figure(showTotal(total), 'strong')];
    return [row([{}, SUM_COLUMN], cells, 'total')];
  }

  function continueOverleaf() {
    pager.addTotal(...totalLine(t('documents.carriedOver')));
    pager.turn();
    pager.add(...head, ...totalLine(t('documents.broughtOver')));
  }

  const top = [...head, ...(opening && opening.total !== null ? totalLine(opening.label) : [])];
  if (heightOf(top) + FIRST_LINES_HEIGHT > pager.room()) pager.turn();
  pager.add(...top);

  return {
    total: () => total,
    /** Adds a row that changes the running total by `change`. */
    add(cells: Cell[], change = 0) {
      const totalAfter = total + change;
      let rest = tableRow(columns, cells);
      while (rest.height > pager.room()) {
        const parts = rest.cut(pager.room());
        if (parts) {
          pager.add(parts[0]);
          rest = parts[1];
          total = totalAfter;
        }
        continueOverleaf();
      }
      pager.add(rest);
      total = totalAfter;
    },
    /** Ends the table with its total. */
    close: (label: string) => pager.addTotal(...totalLine(label)),
  };
}
