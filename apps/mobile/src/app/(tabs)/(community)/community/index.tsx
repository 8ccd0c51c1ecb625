export { Feed as default } from '@/features/community/components/Feed';
