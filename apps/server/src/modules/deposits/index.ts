import type { ServerModule } from '../module';

export * from './schedule';
export * from './settle';
export * from './standing';

export const depositsModule: ServerModule = {};
