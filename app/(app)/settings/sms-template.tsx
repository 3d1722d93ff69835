export { TemplateScreen as default } from '@/features/messages/TemplateScreen';
