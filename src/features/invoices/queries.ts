import type { InvoiceKind } from '@bakinama/core/records';

import {
  invoiceTopics,
  readInvoice,
  readInvoicePage,
  type ListedInvoice,
} from '@/data/invoices/reads';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { useWorkspace } from '@/providers/contexts';

export function useInvoice(id: string) {
  return useRead({ key: ['invoice', id], topics: invoiceTopics }, (db) => readInvoice(db, id));
}

/** The open shop's invoices, of one kind or of both. */
export function useInvoices(kind: InvoiceKind | undefined) {
  const shopId = useWorkspace().shop.id;
  return usePagedRead(
    { key: ['invoices', shopId, kind], topics: invoiceTopics },
    (db, last: ListedInvoice | null) => readInvoicePage(db, { shopId, kind }, last),
  );
}
