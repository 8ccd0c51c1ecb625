import type { ServerModule } from '../module';

export const shopModule: ServerModule = {};
