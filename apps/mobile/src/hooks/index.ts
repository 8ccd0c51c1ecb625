export { usePalette, useScheme } from '@/theme/usePalette';

export * from './useClock';
export * from './useDebounced';
export * from './useLanguage';
export * from './useMe';
export * from './useOnline';
export * from './useRead';
export * from './useShapeForm';
export * from './useSocketEvent';
export * from './useWrite';
