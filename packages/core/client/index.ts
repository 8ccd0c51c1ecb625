// What the phone app and the console share to reach the server. The server never imports it.
export * from './calls';
export * from './dates';
export * from './failure';
export * from './randomId';
export * from './reads';
export * from './socket';
export * from './useDebounced';
export * from './useOnline';
export * from './writes';
