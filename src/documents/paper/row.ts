import { range, sumBy } from 'es-toolkit/math';

import type { Block, Content } from './content';
import { html } from './html';

export const CONTENT_WIDTH = 710;
const CELL_GAP = 12;

export interface Column {
  /** In pixels. The one column without a width takes what the others leave. */
  width?: number;
  isRight?: boolean;
}

/** Several contents stand one under the other. */
export type Cell = Content | Content[];

/** Each kind of row, with the room above and below its text and at its sides. */
const looks = {
  plain: { above: 3, beside: 10 },
  ruled: { above: 4, beside: 10 },
  head: { above: 5, beside: 10 },
  total: { above: 5, beside: 10 },
  card: { above: 14, beside: 18 },
  letterhead: { above: 8, beside: 0 },
};

type Look = keyof typeof looks;

interface LaidCell extends Column {
  width: number;
  lines: Block[];
}

export function heightOf(blocks: Block[]): number {
  return sumBy(blocks, ({ height }) => height);
}

function layOut(columns: Column[], cells: Cell[], look: Look): LaidCell[] {
  const taken = sumBy(columns, ({ width = 0 }) => width + CELL_GAP) - CELL_GAP;
  const rest = CONTENT_WIDTH - 2 * looks[look].beside - taken;
  return columns.map(({ width = rest, isRight }, index) => ({
    width,
    isRight,
    lines: [cells[index] ?? []].flat().flatMap((content) => content(width)),
  }));
}

function strip(cells: LaidCell[], look: Look): Block {
  const { above, beside } = looks[look];
  const height = 2 * above + Math.max(...cells.map(({ lines }) => heightOf(lines)));
  const content = cells.map(({ width, isRight, lines }) => {
    const style = `width:${width}px${isRight ? ';text-align:right' : ''}`;
    return html`<div style="${style}">${lines.map((line) => line.html)}</div>`;
  });
  // The font sits high in its line.
  const style = `height:${height}px;padding:${above + 1}px ${beside}px 0`;
  return { height, html: html`<div class="row ${look}" style="${style}">${content}</div>` };
}

/** Cells side by side. */
export function row(columns: Column[], cells: Cell[], look: Look = 'plain'): Block {
  return strip(layOut(columns, cells, look), look);
}

/** A table's row. A tall one can be cut between lines, so that no page is left half empty. */
interface TableRow extends Block {
  /** The part that fits `room` and the rest, or null if the row should move on whole. */
  cut(room: number): [Block, TableRow] | null;
}

const FEWEST_LINES_BEFORE_CUT = 4;

function cuttable(cells: LaidCell[]): TableRow {
  function part(start: number, end?: number) {
    return cuttable(cells.map((cell) => ({ ...cell, lines: cell.lines.slice(start, end) })));
  }
  return {
    ...strip(cells, 'ruled'),
    cut(room) {
      const tallest = Math.max(...cells.map(({ lines }) => lines.length));
      const count = range(FEWEST_LINES_BEFORE_CUT, tallest).findLast(
        (lines) => part(0, lines).height <= room,
      );
      return count ? [part(0, count), part(count)] : null;
    },
  };
}

export function tableRow(columns: Column[], cells: Cell[]): TableRow {
  return cuttable(layOut(columns, cells, 'ruled'));
}

export function gap(height: number): Block {
  return { height, html: html`<div style="height:${height}px"></div>` };
}
