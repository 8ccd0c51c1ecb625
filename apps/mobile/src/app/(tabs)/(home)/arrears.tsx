export { ArrearsOverview as default } from '@/features/assurance/components/ArrearsOverview';
