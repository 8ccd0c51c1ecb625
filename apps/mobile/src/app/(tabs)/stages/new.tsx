export { NewStageForm as default } from '@/features/stages/components/NewStageForm';
