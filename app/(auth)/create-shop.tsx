export { FirstShopScreen as default } from '@/features/shops/FirstShopScreen';
