export * from './allocation';
export * from './owed';
