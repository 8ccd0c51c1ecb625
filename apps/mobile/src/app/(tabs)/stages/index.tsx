export { StageFinder as default } from '@/features/stages/components/StageFinder';
