import type { Day } from '@bakinama/core/days';
import type { BookKind } from '@bakinama/core/records';
import { sumBy } from 'es-toolkit/math';
import type { TFunction } from 'i18next';

import type { DuesList } from '@/data/reports/dues-list';
import { ledgerTerms } from '@/i18n/ledger-terms';
import type { Wording } from '@/i18n/wording';

import { figure, remark, text } from './paper/content';
import { createPager, type Paper } from './paper/pager';
import { card, dotted, headline, letterhead, sectionTitle } from './paper/parts';
import { row } from './paper/row';
import { startTable } from './paper/table';

export function duesListTitle(t: TFunction, bookKind: BookKind): string {
  return t(bookKind === 'personal' ? 'documents.loansList' : 'documents.duesList');
}

/** Those who owe the owner and those whom the owner owes. They are never netted. */
export function duesSides(t: TFunction, list: DuesList) {
  function side(name: 'receivable' | 'payable', tone: 'red' | 'green') {
    const people = list[name];
    const title = ledgerTerms(t, list.book.kind).label(name);
    return {
      people,
      tone,
      label: dotted(title, t('documents.people', { count: people.length })),
      paisa: sumBy(people, (person) => Math.abs(person.balancePaisa)),
    };
  }
  return [side('receivable', 'red'), side('payable', 'green')] as const;
}

export function duesListPaper(wording: Wording, list: DuesList, today: Day): Paper {
  const { t, format } = wording;
  const { book, issuer } = list;
  const sides = duesSides(t, list);
  const title = duesListTitle(t, book.kind);
  const columns = [
    { title: t('documents.serial'), width: 36 },
    { title: t('common.name') },
    { title: t('common.phone'), width: 116 },
    { title: ledgerTerms(t, book.kind).label('payDate'), width: 136 },
    { title: t('documents.taka'), width: 120, isRight: true },
  ];

  const pager = createPager();
  pager.begin(letterhead({ issuer, title, detail: dotted(book.name, format.day(today)) }));
  pager.add(...card(headline(format, sides[0]), headline(format, sides[1])));

  const filled = sides.filter(({ people }) => people.length > 0);
  if (filled.length === 0) pager.add(row([{}], [remark(t('documents.allSettled'))]));
  for (const { people, label, tone } of filled) {
    const caption = sectionTitle(label);
    const table = startTable(pager, t, { caption, columns, showTotal: format.money });
    people.forEach(({ name, phone, nextPayDate, balancePaisa, isArchived }, index) => {
      const paisa = Math.abs(balancePaisa);
      const cells = [
        figure(format.number(index + 1), 'small', 'muted'),
        [text(dotted(name)), remark(isArchived ? t('common.archived') : null)],
        text(phone ? format.phone(phone) : ''),
        text(nextPayDate ? format.shortDay(nextPayDate) : ''),
        figure(format.money(paisa), 'body', tone),
      ];
      table.add(cells, paisa);
    });
    table.close(t('documents.total'));
  }

  const subject = `${issuer.name} ${book.name}`;
  return { name: { title, subject, detail: format.day(today) }, pages: pager.pages };
}
