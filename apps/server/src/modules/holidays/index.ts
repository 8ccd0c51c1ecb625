import type { ServerModule } from '../module';

export const holidaysModule: ServerModule = {};
