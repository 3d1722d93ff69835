import type { Formatter } from '@bakinama/core/format';
import { compact } from 'es-toolkit/array';

import { words } from '../wrap';
import { figure, remark, text, type Block, type Content, type Tone } from './content';
import type { Letterhead } from './pager';
import { gap, row, type Cell } from './row';

/** A shop or a person. */
interface Party {
  name: string;
  phone?: string | null;
  address?: string | null;
}

/** A labelled amount. */
export interface Sum {
  label: string;
  paisa: number;
  tone?: Extract<Tone, 'green' | 'red'>;
  /** The line that the others add up to. */
  isTotal?: boolean;
}

/** Joins the parts that there are into one paragraph, whatever line breaks they hold. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return words(compact(parts).join(' · ')).join(' ');
}

export function contactDetails(format: Formatter, { phone, address }: Party): Content {
  return remark(dotted(phone && format.phone(phone), address));
}

interface Heading {
  issuer: Party;
  title: string;
  /** Whom or what it is about, for the pages after the first. */
  subject?: string;
  /** Its period or date. */
  detail: string;
}

export function letterhead({ issuer, title, subject, detail }: Heading): Letterhead {
  const name = dotted(issuer.name);
  function head(width: number, left: Cell, right: Cell) {
    const cells = name ? [left, right] : [right];
    return [row([{}, { width, isRight: true }], cells, 'letterhead'), gap(14)];
  }
  return {
    first: head(
      260,
      [text(name, 'title'), remark(dotted(issuer.address))],
      [text(dotted(title), 'title', 'brand'), text(detail)],
    ),
    later: head(420, text(name, 'strong'), text(dotted(title, subject, detail))),
  };
}

/** The one large figure of a document. */
export function headline(format: Formatter, { label, paisa, tone }: Sum): Content[] {
  return [text(label, 'strong'), figure(format.money(paisa), 'title', tone)];
}

/** A tinted card under the letterhead. */
export function card(left: Cell, right: Cell): Block[] {
  return [row([{}, { width: 300, isRight: true }], [left, right], 'card'), gap(16)];
}

export function sectionTitle(title: string, ...details: Content[]): Block[] {
  return [gap(14), row([{}], [[text(dotted(title), 'heading'), ...details]])];
}

/** Amounts at the right of the page, under a table. */
export function sumLines(format: Formatter, sums: Sum[]): Block[] {
  const lines = sums.map(({ label, paisa, tone, isTotal }) => {
    const style = isTotal ? 'heading' : 'body';
    const cells = [text(label, style), figure(format.money(paisa), style, tone)];
    return row([{ isRight: true }, { width: 170, isRight: true }], cells);
  });
  return [gap(8), ...lines];
}
