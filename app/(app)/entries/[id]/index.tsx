export { EntryScreen as default } from '@/features/entries/EntryScreen';
