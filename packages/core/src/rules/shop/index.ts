export * from './cards';
export * from './orders';
