export { Cart as default } from '@/features/shop/components/Cart';
