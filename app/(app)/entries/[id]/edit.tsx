export { EditEntryScreen as default } from '@/features/entries/EditEntryScreen';
