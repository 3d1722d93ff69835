import { invoiceTotals } from '@bakinama/core/invoice';
import type { NewRecord } from '@bakinama/core/records';

const sides = {
  sale: { stockSign: -1, direction: 'in', type: 'credit', purpose: 'regular' },
  purchase: { stockSign: 1, direction: 'out', type: 'payment', purpose: 'debt' },
} as const;

/** What an invoice does to stock, cash and the ledger. Every posting names it as its source. */
export function postingsOf(invoice: NewRecord<'Invoice'>) {
  const { id: invoiceId, kind, number: note, lines, date, day } = invoice;
  const { stockSign, direction, type, purpose } = sides[kind];
  const { paidPaisa, duePaisa } = invoiceTotals(invoice);
  const source = { invoiceId, date, day };
  return {
    stock: lines.flatMap(({ productId, qty }) =>
      productId ? { ...source, productId, qtyDelta: stockSign * qty, reason: kind } : [],
    ),
    cash:
      paidPaisa > 0 ? { ...source, note, direction, category: kind, amountPaisa: paidPaisa } : null,
    ledger: duePaisa > 0 ? { ...source, note, type, purpose, amountPaisa: duePaisa } : null,
  };
}
