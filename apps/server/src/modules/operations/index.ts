import type { ServerModule } from '../module';

export const operationsModule: ServerModule = {};
