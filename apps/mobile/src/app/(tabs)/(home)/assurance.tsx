export { AssuranceGuide as default } from '@/features/assurance/components/AssuranceGuide';
