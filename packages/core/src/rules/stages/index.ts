export * from './audiences';
export * from './dates';
export * from './limits';
export * from './table';
export * from './terms';
export * from './trueRate';
