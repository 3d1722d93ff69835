export { NewEntryScreen as default } from '@/features/entries/NewEntryScreen';
