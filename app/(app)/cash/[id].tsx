export { EditCashScreen as default } from '@/features/cashbook/EditCashScreen';
