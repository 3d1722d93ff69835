import { optionalAmountInput } from '@bakinama/core/input/numbers';
import { invoiceProblem, invoiceTotals, type InvoiceProblem } from '@bakinama/core/invoice';
import type { InvoiceKind, InvoiceLine } from '@bakinama/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { MessageKey } from '@/i18n/wording';

const fields = z.object({
  /** Each was checked by its own sheet. */
  lines: z.custom<InvoiceLine[]>(),
  discountPaisa: optionalAmountInput,
  /** Null follows the total, until the user types. */
  paidPaisa: optionalAmountInput.nullable(),
  contactId: z.string().nullable(),
});

export type TypedInvoice = z.input<typeof fields>;

export interface InvoiceFieldProps {
  control: Control<TypedInvoice, unknown, z.output<typeof fields>>;
  kind: InvoiceKind;
}

export const emptyInvoice: TypedInvoice = {
  lines: [],
  discountPaisa: '',
  paidPaisa: null,
  contactId: null,
};

export function contactNeeded(kind: InvoiceKind) {
  return kind === 'sale' ? 'invoices.customerNeeded' : 'invoices.supplierNeeded';
}

/** The rules of core's `invoiceProblem`, each put beside the field that mends it. */
export function invoiceForm(kind: InvoiceKind) {
  const places: Record<InvoiceProblem, [keyof TypedInvoice, MessageKey]> = {
    noLines: ['lines', 'invoices.noLines'],
    tooManyLines: ['lines', 'invoices.tooManyLines'],
    totalTooLarge: ['lines', 'invoices.totalTooLarge'],
    discountTooLarge: ['discountPaisa', 'invoices.discountTooLarge'],
    paidTooLarge: ['paidPaisa', 'invoices.paidTooLarge'],
    contactNeeded: ['contactId', contactNeeded(kind)],
  };
  return fields.superRefine((invoice, context) => {
    const problem = invoiceProblem(invoice);
    if (!problem) return;
    const [field, message] = places[problem];
    context.addIssue({ code: 'custom', path: [field], message });
  });
}

/** The totals so far. A field that cannot be read shows its own error, and counts as untouched. */
export function previewTotals({ lines, ...typed }: TypedInvoice) {
  const { shape } = fields;
  const { totalPaisa, paidPaisa, duePaisa } = invoiceTotals({
    lines,
    discountPaisa: shape.discountPaisa.safeParse(typed.discountPaisa).data ?? 0,
    paidPaisa: shape.paidPaisa.safeParse(typed.paidPaisa).data,
  });
  return { totalPaisa: Math.max(totalPaisa, 0), paidPaisa: Math.max(paidPaisa, 0), duePaisa };
}
