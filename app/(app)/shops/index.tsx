export { ShopsScreen as default } from '@/features/shops/ShopsScreen';
