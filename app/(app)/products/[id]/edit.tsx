export { EditProductScreen as default } from '@/features/stock/ProductFormScreens';
