export { Faq as default } from '@/features/support/components/Faq';
