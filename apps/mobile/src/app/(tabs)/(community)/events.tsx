export { EventList as default } from '@/features/points/components/EventList';
