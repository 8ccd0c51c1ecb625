export type { Paged, Read, WriteState } from '@group-savings/core/client';
export { useDebounced, useOnline } from '@group-savings/core/client';

export { useSocketEvent } from '@/services/socket';
export { usePalette, useScheme } from '@/theme/usePalette';

export * from './useClock';
export * from './useLanguage';
export * from './useMe';
export * from './useRead';
export * from './useShapeForm';
export * from './useWrite';
