import type { ServerModule } from '../module';

export const homeModule: ServerModule = {};
