import { sumBy } from 'es-toolkit/math';

import { MAX_AMOUNT_PAISA, MAX_INVOICE_LINES } from './limits';
import { linePaisa } from './money';
import type { InvoiceLine } from './records';

const RUNNING_NO_DIGITS = 4;

type PricedLine = Pick<InvoiceLine, 'qty' | 'unitPricePaisa' | 'unitCostPaisa'>;

export interface InvoiceFigures {
  lines: PricedLine[];
  discountPaisa: number;
  /** Left out or null when the whole total is paid. */
  paidPaisa?: number | null;
}

export function invoiceTotals({ lines, discountPaisa, paidPaisa: paid }: InvoiceFigures) {
  const subtotalPaisa = sumBy(lines, (line) => linePaisa(line.qty, line.unitPricePaisa));
  const totalPaisa = subtotalPaisa - discountPaisa;
  const paidPaisa = paid ?? totalPaisa;
  return { subtotalPaisa, discountPaisa, totalPaisa, paidPaisa, duePaisa: totalPaisa - paidPaisa };
}

/** Within this limit every sum over an invoice's lines is an exact integer. */
export function isLineTooLarge({ qty, unitPricePaisa, unitCostPaisa }: PricedLine): boolean {
  return linePaisa(qty, Math.max(unitPricePaisa, unitCostPaisa)) > MAX_AMOUNT_PAISA;
}

/** The first rule that a new invoice breaks, or null. */
export function invoiceProblem(invoice: InvoiceFigures & { contactId?: string | null }) {
  const { lines, contactId } = invoice;
  if (lines.length === 0) return 'noLines';
  if (lines.length > MAX_INVOICE_LINES) return 'tooManyLines';

  const { totalPaisa, duePaisa } = invoiceTotals(invoice);
  if (totalPaisa > MAX_AMOUNT_PAISA || lines.some(isLineTooLarge)) return 'totalTooLarge';
  if (totalPaisa < 0) return 'discountTooLarge';
  if (duePaisa < 0) return 'paidTooLarge';
  return duePaisa > 0 && !contactId ? 'contactNeeded' : null;
}

export type InvoiceProblem = NonNullable<ReturnType<typeof invoiceProblem>>;

/** `INV-0012B`. The mark keeps the numbers of two offline phones apart. */
export function invoiceNumber(prefix: string, runningNo: number, invoiceMark: string): string {
  return prefix + String(runningNo).padStart(RUNNING_NO_DIGITS, '0') + invoiceMark;
}
