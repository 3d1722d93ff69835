import { fill, type Polygon } from './fill';
import type { ReceiptLine } from './receipt';
import type { Typeface } from './typeface';
import { words, wrap } from '../wrap';

// Sizes are in dots, of which a printer has eight to the millimetre.
const TEXT_SIZE = 24;
const LARGE_TEXT_SIZE = 32;
const MARGIN = 4;
const PAIR_GAP = 16;
const RULE = { height: 16, top: 7, bottom: 9 };

// In ems. They leave room for the vowel signs above and below a letter.
const LINE_HEIGHT = 1.6;
const BASELINE = 1.1;

export interface Paper {
  width: number;
  regular: Typeface;
  bold: Typeface;
}

/** One strip of the picture for each printed row. */
export function drawLine(line: ReceiptLine, paper: Paper): Uint8Array[] {
  if (line.kind === 'rule') return [drawRule(paper.width)];

  const shape = line.bold ? paper.bold : paper.regular;
  const size = line.large ? LARGE_TEXT_SIZE : TEXT_SIZE;
  const room = paper.width - 2 * MARGIN;

  function within(dots: number) {
    return (text: string) => shape(text).width * size <= dots;
  }

  /** `indent` is the share of the spare room that goes before the text. */
  function place(text: string, indent: number): Polygon[] {
    const { width, glyphs } = shape(text);
    const left = MARGIN + Math.round((room - width * size) * indent);
    const baseline = Math.round(BASELINE * size);
    return glyphs.flatMap((glyph) =>
      glyph.outline.map((polygon) =>
        polygon.map(({ x, y }) => ({
          x: left + (glyph.x + x) * size,
          y: baseline + (glyph.y + y) * size,
        })),
      ),
    );
  }

  function paragraph(text: string, indent: number, dots = room) {
    return wrap(text, within(dots)).map((row) => place(row, indent));
  }

  /** The right side takes a row of its own rather than make a word on the left break. */
  function pair(left: string, right: string) {
    const beside = room - shape(right).width * size - PAIR_GAP;
    if (beside < 0 || right.includes('\n') || !words(left).every(within(beside))) {
      return [...paragraph(left, 0), ...paragraph(right, 1)];
    }
    const [first = [], ...others] = paragraph(left, 0, beside);
    return [first.concat(...paragraph(right, 1)), ...others];
  }

  const rows =
    line.kind === 'pair'
      ? pair(line.left, line.right)
      : paragraph(line.text, line.kind === 'centre' ? 0.5 : 0);
  return rows.map((polygons) => fill(polygons, paper.width, Math.round(LINE_HEIGHT * size)));
}

function drawRule(width: number) {
  const bar = [
    { x: MARGIN, y: RULE.top },
    { x: width - MARGIN, y: RULE.top },
    { x: width - MARGIN, y: RULE.bottom },
    { x: MARGIN, y: RULE.bottom },
  ];
  return fill([bar], width, RULE.height);
}
