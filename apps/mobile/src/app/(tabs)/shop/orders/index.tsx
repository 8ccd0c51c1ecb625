export { OrderList as default } from '@/features/shop/components/OrderList';
