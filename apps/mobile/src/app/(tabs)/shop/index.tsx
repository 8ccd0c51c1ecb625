export { ShopFront as default } from '@/features/shop/components/ShopFront';
