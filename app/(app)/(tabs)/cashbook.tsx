export { CashbookScreen as default } from '@/features/cashbook/CashbookScreen';
