import { tidy } from '@bakinama/core/text';
import { compact } from 'es-toolkit/array';

import { wrap } from '../wrap';
import { html, type Html } from './html';
import { textWidth } from './text-width';

/** A strip of a page. Its height in pixels is known beforehand, so pages are planned in code. */
export interface Block {
  height: number;
  html: Html;
}

/** Something in a cell, which becomes lines once the cell's width is known. */
export type Content = (width: number) => Block[];

export const textStyles = {
  title: { size: 22, height: 36, isBold: true },
  heading: { size: 16, height: 26, isBold: true },
  strong: { size: 13, height: 20, isBold: true },
  body: { size: 13, height: 20, isBold: false },
  small: { size: 12, height: 20, isBold: false },
};

export const tones = ['ink', 'muted', 'brand', 'green', 'red'] as const;

type TextStyle = keyof typeof textStyles;
export type Tone = (typeof tones)[number];

/** An amount or a date. It stays whole on one line, in smaller type if it must. */
export function figure(value: string, style: TextStyle = 'body', tone: Tone = 'ink'): Content {
  const type = textStyles[style];
  return (width) => {
    const size = Math.floor(type.size * Math.min(1, width / textWidth(value, type)));
    const line = html`<p class="${style} ${tone}" style="font-size:${size}px">${value}</p>`;
    return [{ height: type.height, html: line }];
  };
}

/** Text that is broken into lines here, so that no phone's browser can break it differently. */
export function text(value: string, style: TextStyle = 'body', tone: Tone = 'ink'): Content {
  return (width) => {
    const fits = (line: string) => textWidth(line, textStyles[style]) <= width;
    return compact(tidy(value).split(/\s*\n\s*/))
      .flatMap((paragraph) => (fits(paragraph) ? paragraph : wrap(paragraph, fits)))
      .flatMap((line) => figure(line, style, tone)(width));
  };
}

/** Quiet text under a name, such as a note or an address. It takes no room when there is none. */
export function remark(value: string | null | undefined): Content {
  return text(value ?? '', 'small', 'muted');
}

/** A bar of a chart. `fraction` runs from 0 to 1. */
export function bar(fraction: number, tone: Tone): Content {
  const fill = html`<i style="width:${Math.ceil(fraction * 100)}%"></i>`;
  return () => [{ height: textStyles.body.height, html: html`<p class="bar ${tone}">${fill}</p>` }];
}
