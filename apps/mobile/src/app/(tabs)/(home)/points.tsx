export { PointsOverview as default } from '@/features/points/components/PointsOverview';
