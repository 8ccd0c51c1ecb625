export { Settings as default } from '@/features/me/components/Settings';
