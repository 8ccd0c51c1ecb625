import type { ServerModule } from '../module';

export * from './spend';

export const walletModule: ServerModule = {};
