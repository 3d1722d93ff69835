export { ContactScreen as default } from '@/features/contact-detail/ContactScreen';
