export { WritePost as default } from '@/features/community/components/WritePost';
