export { MyPage as default } from '@/features/me/components/MyPage';
