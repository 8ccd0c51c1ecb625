export { MyStages as default } from '@/features/deposits/components/MyStages';
