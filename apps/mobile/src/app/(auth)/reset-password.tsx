export { ResetPassword as default } from '@/features/account/components/ResetPassword';
