import type { Period } from '@bakinama/core/days';
import type { Formatter } from '@bakinama/core/format';

import type { Issuer } from '@/data/reports/issuer';
import type { Report } from '@/data/reports/report';
import { periodName } from '@/i18n/period-name';
import type { Wording } from '@/i18n/wording';

import { bar, figure, remark, text } from './paper/content';
import { createPager, type Paper } from './paper/pager';
import { card, dotted, headline, letterhead } from './paper/parts';
import { gap, row } from './paper/row';
import { reportFigures, type ReportSection } from './report-figures';

const columns = [{}, { width: 280 }, { width: 170, isRight: true }];

function sectionRows(format: Formatter, { sums, isChart, note }: ReportSection) {
  const largest = Math.max(1, ...sums.map(({ paisa }) => paisa));
  const rows = sums.map(({ label, paisa, tone, isTotal }) => {
    const cells = [
      text(dotted(label), isTotal ? 'strong' : 'body'),
      isChart ? bar(paisa / largest, tone ?? 'brand') : [],
      figure(format.money(paisa), 'strong', tone),
    ];
    return row(columns, cells, isTotal ? 'total' : 'ruled');
  });
  return note ? [...rows, row([{}], [remark(note)])] : rows;
}

export function reportPaper(
  wording: Wording,
  report: Report,
  issuer: Issuer,
  period: Period,
): Paper {
  const { t, format } = wording;
  const { main, beside, sections } = reportFigures(t, report);
  const title = t(`reports.${report.kind}Report`);
  const detail = periodName(wording, period);

  const pager = createPager();
  pager.begin(letterhead({ issuer, title, detail }));
  pager.add(...card(headline(format, main), headline(format, beside)));
  for (const section of sections) {
    const head = [gap(16), row([{}], [text(section.title, 'strong')], 'head')];
    sectionRows(format, section).forEach((line, index) => pager.add(...(index ? [] : head), line));
  }
  return { name: { title, subject: issuer.name, detail }, pages: pager.pages };
}
