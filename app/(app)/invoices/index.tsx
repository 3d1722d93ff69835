export { InvoiceListScreen as default } from '@/features/invoices/InvoiceListScreen';
