export { NewCashScreen as default } from '@/features/cashbook/NewCashScreen';
