export { NewInvoiceScreen as default } from '@/features/invoices/NewInvoiceScreen';
