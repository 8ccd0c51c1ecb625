import type { ServerModule } from '../module';

export const supportModule: ServerModule = {};
