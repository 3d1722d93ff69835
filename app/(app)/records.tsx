export { RecordsScreen as default } from '@/features/documents/RecordsScreen';
