export { SignIn as default } from '@/features/account/components/SignIn';
