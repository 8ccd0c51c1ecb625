export { expect } from '@playwright/test';

export * from '../../apps/server/test/support/actors';
export * from './app';
export * from './checkScreen';
export * from './console';
export * from './fixtures';
export * from './forms';
