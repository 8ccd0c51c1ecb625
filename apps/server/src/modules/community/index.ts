import type { ServerModule } from '../module';

export const communityModule: ServerModule = {};
