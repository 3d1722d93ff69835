export { NewShopScreen as default } from '@/features/shops/NewShopScreen';
