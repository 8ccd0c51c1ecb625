export { Vouchers as default } from '@/features/points/components/Vouchers';
