export * from './columns';
export * from './faults';
export * from './handle';
export * from './search';
export * from './sql';
