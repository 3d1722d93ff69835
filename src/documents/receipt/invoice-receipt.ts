import { linePaisa } from '@bakinama/core/money';
import { compact } from 'es-toolkit/array';

import type { FullInvoice } from '@/data/invoices/reads';
import { invoiceTitle, partyLabel, rateText, totalLines } from '@/i18n/invoice-terms';
import type { Wording } from '@/i18n/wording';

import type { Receipt, ReceiptLine } from './receipt';

export function invoiceReceipt({ t, format }: Wording, invoice: FullInvoice): Receipt {
  const { shop, contact, kind } = invoice;
  const items = invoice.lines.flatMap((line): Receipt => {
    const amount = format.money(linePaisa(line.qty, line.unitPricePaisa));
    return [
      { kind: 'left', text: line.name, bold: true },
      { kind: 'pair', left: rateText(format, line), right: amount },
    ];
  });
  const totals = totalLines(t, invoice).map(({ key, label, paisa, isTotal }): ReceiptLine => ({
    kind: 'pair',
    left: key === 'due' && kind === 'sale' ? t('invoices.yourDue') : label,
    right: format.money(paisa),
    bold: isTotal,
  }));

  return compact<ReceiptLine | false | null>([
    { kind: 'centre', text: shop.name, bold: true, large: true },
    shop.address !== null && { kind: 'centre', text: shop.address },
    { kind: 'rule' },
    { kind: 'pair', left: invoiceTitle(t, kind), right: invoice.number, bold: true },
    { kind: 'pair', left: format.shortDay(invoice.day), right: format.time(invoice.date) },
    contact && { kind: 'left', text: `${partyLabel(t, kind)}: ${contact.name}` },
    { kind: 'rule' },
    ...items,
    { kind: 'rule' },
    ...totals,
    { kind: 'rule' },
    kind === 'sale' && { kind: 'centre', text: t('invoices.thanks') },
  ]);
}
