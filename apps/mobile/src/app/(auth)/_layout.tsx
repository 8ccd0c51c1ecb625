export { VisitorStack as default } from '@/features/navigation/components/VisitorStack';
