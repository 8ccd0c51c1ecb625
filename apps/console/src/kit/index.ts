export { useAddressParam, useChoice } from '../services/address';
export {
  call,
  failureText,
  hintText,
  refreshReads,
  usePaged,
  useRead,
  useSocketEvent,
  useWrite,
} from '../services/api';
export type { Input, Item, Output } from '../services/api';
export { useDates, useLanguage } from '../services/language';
export { toast } from '../services/toast';

export * from './Action';
export * from './cells';
export * from './controls';
export * from './Dialog';
export * from './fields';
export * from './layout';
export * from './Loaded';
export * from './PicturesField';
export * from './RouteForm';
export * from './Table';
export * from './Tabs';
export * from './Toast';
