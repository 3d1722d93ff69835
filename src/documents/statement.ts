import type { Day, Period } from '@bakinama/core/days';
import { signedPaisa } from '@bakinama/core/money';
import type { TFunction } from 'i18next';

import type { Statement } from '@/data/reports/statement';
import { ledgerTerms } from '@/i18n/ledger-terms';
import { periodName } from '@/i18n/period-name';
import type { Wording } from '@/i18n/wording';

import { ledgerSums } from './ledger-sums';
import { startLedgerTable } from './ledger-table';
import { remark, text } from './paper/content';
import { createPager, type Paper } from './paper/pager';
import {
  card,
  contactDetails,
  dotted,
  headline,
  letterhead,
  sumLines,
  type Sum,
} from './paper/parts';
import { row } from './paper/row';
import { contactVoice } from './voices';

function closingSum(t: TFunction, paisa: number): Sum {
  if (paisa === 0) return { label: t('documents.nothingDue'), paisa };
  return paisa > 0
    ? { label: t('documents.yourDue'), paisa, tone: 'red' }
    : { label: t('documents.dueToYou'), paisa: -paisa, tone: 'green' };
}

/** An earlier balance says its day, so that nobody takes it for what is due now. */
function balanceNote(
  { t, format }: Wording,
  { contact, closingPaisa }: Statement,
  period: Period,
  today: Day,
) {
  if (period.to < today || closingPaisa !== contact.balancePaisa) {
    return t('documents.asOf', { date: format.day(period.to) });
  }
  if (!contact.nextPayDate || contact.balancePaisa === 0) return null;
  return `${ledgerTerms(t, contact.bookKind).label('payDate')}: ${format.day(contact.nextPayDate)}`;
}

/** A contact's account for a period, worded for the contact to read. */
export function statementPaper(
  wording: Wording,
  statement: Statement,
  period: Period,
  today: Day,
): Paper {
  const { t, format } = wording;
  const { issuer, contact, entries, totals } = statement;
  const voice = contactVoice(t, contact.bookKind);
  const openingPaisa = period.kind === 'all' ? null : statement.openingPaisa;
  const closing = closingSum(t, statement.closingPaisa);
  const name = {
    title: t('documents.statement'),
    subject: contact.name,
    detail: periodName(wording, period),
  };

  const pager = createPager();
  pager.begin(letterhead({ issuer, ...name }));
  pager.add(
    ...card(
      [text(dotted(contact.name), 'heading'), contactDetails(format, contact)],
      [...headline(format, closing), remark(balanceNote(wording, statement, period, today))],
    ),
  );

  entries.forEach(startLedgerTable(pager, wording, { voice, openingPaisa }).add);
  if (entries.length === 0) pager.add(row([{}], [remark(t('documents.noEntries'))], 'ruled'));

  const lines: Sum[] = ledgerSums(totals, voice.entry)
    .filter(({ paisa }) => paisa > 0)
    .map((sum) => ({ ...sum, paisa: signedPaisa({ type: sum.type, amountPaisa: sum.paisa }) }));
  if (openingPaisa !== null) lines.unshift({ label: voice.broughtForward, paisa: openingPaisa });
  pager.add(...sumLines(format, [...lines, { ...closing, isTotal: true }]));

  return { name, pages: pager.pages };
}
