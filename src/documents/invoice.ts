import { linePaisa } from '@bakinama/core/money';

import type { FullInvoice } from '@/data/invoices/reads';
import {
  cashPartyName,
  invoiceTitle,
  partyLabel,
  quantityText,
  totalLines,
} from '@/i18n/invoice-terms';
import type { Wording } from '@/i18n/wording';

import { figure, remark, text } from './paper/content';
import { createPager, type Pager, type Paper } from './paper/pager';
import { card, contactDetails, dotted, letterhead, sumLines, type Sum } from './paper/parts';
import { gap, row } from './paper/row';
import { startTable } from './paper/table';

const SIGNATURE_LINE = '_'.repeat(28);

function addLines(pager: Pager, { t, format }: Wording, { lines }: FullInvoice) {
  const table = startTable(pager, t, {
    showTotal: format.money,
    columns: [
      { title: t('documents.serial'), width: 30 },
      { title: t('invoices.itemName') },
      { title: t('stock.quantity'), width: 120, isRight: true },
      { title: t('invoices.unitPrice'), width: 112, isRight: true },
      { title: t('invoices.lineTotal'), width: 112, isRight: true },
    ],
  });
  lines.forEach(({ name, qty, unit, unitPricePaisa }, index) => {
    const paisa = linePaisa(qty, unitPricePaisa);
    const cells = [
      figure(format.number(index + 1), 'small', 'muted'),
      text(dotted(name)),
      text(dotted(quantityText(format, qty, unit))),
      figure(format.money(unitPricePaisa)),
      figure(format.money(paisa)),
    ];
    table.add(cells, paisa);
  });
}

function invoiceSums({ t }: Wording, invoice: FullInvoice): Sum[] {
  const label = t(invoice.kind === 'sale' ? 'documents.yourInvoiceDue' : 'invoices.due');
  return totalLines(t, invoice).map((line) =>
    line.key === 'due' ? { ...line, label, tone: 'red', isTotal: true } : line,
  );
}

/** The challan of a sale or a purchase. */
export function invoicePaper(wording: Wording, invoice: FullInvoice): Paper {
  const { t, format } = wording;
  const { shop, contact, number, kind } = invoice;
  const title = invoiceTitle(t, kind);
  const detail = format.day(invoice.day);
  const party = contact
    ? [text(dotted(contact.name), 'heading'), contactDetails(format, contact)]
    : [text(cashPartyName(t, kind), 'heading')];
  const signatures = [t('documents.buyerSigns'), t('documents.sellerSigns')].map((label) =>
    remark(`${SIGNATURE_LINE}\n${label}`),
  );

  const pager = createPager();
  pager.begin(letterhead({ issuer: shop, title, subject: number, detail }));
  if (invoice.status === 'deleted') {
    pager.add(row([{}], [text(t('documents.deletedInvoice'), 'heading', 'red')]), gap(12));
  }
  pager.add(
    ...card(
      [remark(partyLabel(t, kind)), ...party],
      [remark(t('documents.invoiceNo')), text(dotted(number), 'heading')],
    ),
  );
  addLines(pager, wording, invoice);
  pager.add(
    ...sumLines(format, invoiceSums(wording, invoice)),
    gap(48),
    row([{}, { width: 300, isRight: true }], signatures),
  );

  const subject = `${number} ${contact?.name ?? ''}`;
  return { name: { title, subject, detail }, pages: pager.pages };
}
