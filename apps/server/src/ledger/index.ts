export * from './accounts';
export * from './balances';
export * from './books';
export * from './history';
export * from './post';
