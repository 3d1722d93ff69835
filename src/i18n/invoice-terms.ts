import type { Formatter } from '@bakinama/core/format';
import { invoiceTotals, type InvoiceFigures } from '@bakinama/core/invoice';
import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import type { TFunction } from 'i18next';

export function invoiceTitle(t: TFunction, kind: InvoiceKind): string {
  return t(`invoices.${kind}Invoice`);
}

export function partyLabel(t: TFunction, kind: InvoiceKind): string {
  return t(kind === 'sale' ? 'invoices.customer' : 'invoices.supplier');
}

/** Stands in for the name on an invoice that has no contact. */
export function cashPartyName(t: TFunction, kind: InvoiceKind): string {
  return t(kind === 'sale' ? 'invoices.cashSale' : 'invoices.cashPurchase');
}

/** `2.5 kg` */
export function quantityText(format: Formatter, qty: number, unit?: string | null): string {
  return unit ? `${format.number(qty)} ${unit}` : format.number(qty);
}

/** `2.5 kg × ৳70.00` */
export function rateText(format: Formatter, { qty, unit, unitPricePaisa }: InvoiceLine): string {
  return `${quantityText(format, qty, unit)} × ${format.money(unitPricePaisa)}`;
}

/** The figures under an invoice's lines, the same on screen and on paper. */
export function totalLines(t: TFunction, invoice: InvoiceFigures) {
  const totals = invoiceTotals(invoice);
  const keys = [
    ...(totals.discountPaisa > 0 ? (['subtotal', 'discount'] as const) : []),
    ...(['total', 'paid'] as const),
    ...(totals.duePaisa > 0 ? (['due'] as const) : []),
  ];
  return keys.map((key) => ({
    key,
    label: t(`invoices.${key}`),
    paisa: totals[`${key}Paisa`],
    isTotal: key === 'total',
  }));
}
