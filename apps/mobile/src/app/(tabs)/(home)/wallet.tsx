export { WalletOverview as default } from '@/features/wallet/components/WalletOverview';
