export { DuesScreen as default } from '@/features/dues/DuesScreen';
