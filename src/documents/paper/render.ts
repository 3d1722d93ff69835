import { dayOf } from '@bakinama/core/days';

import type { Fonts } from '@/device/devices';
import type { Wording } from '@/i18n/wording';

import { html } from './html';
import type { Paper } from './pager';
import { dotted } from './parts';
import { styleSheet } from './style-sheet';

/** A page of HTML that needs nothing else, with one sheet of A4 for each planned page. */
export function renderPaper(
  { t, format, locale }: Wording,
  { name, pages }: Paper,
  fonts: Fonts,
  madeAt: number,
): string {
  const madeWith = t('documents.madeWith', {
    date: format.day(dayOf(madeAt)),
    time: format.time(madeAt),
  });
  const sheets = pages.map((page, index) => {
    const number = t('documents.pageOf', { page: index + 1, pages: pages.length });
    const foot = html`<footer><span>${madeWith}</span><span>${number}</span></footer>`;
    return html`<section>${page.map((block) => block.html)}${foot}</section>`;
  });
  return html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <title>${dotted(name.title, name.subject, name.detail)}</title>
        ${styleSheet(fonts)}
      </head>
      <body>
        ${sheets}
      </body>
    </html>`.markup;
}
