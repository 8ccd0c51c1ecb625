export { TabStack as default } from '@/features/navigation/components/TabStack';

export const unstable_settings = { anchor: 'index' };
