import type { ServerModule } from '../module';

export const walletModule: ServerModule = {};
