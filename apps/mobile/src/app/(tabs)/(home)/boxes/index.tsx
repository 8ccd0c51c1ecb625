export { BoxShelf as default } from '@/features/points/components/BoxShelf';
