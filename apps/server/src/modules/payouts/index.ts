import type { ServerModule } from '../module';

export const payoutsModule: ServerModule = {};
