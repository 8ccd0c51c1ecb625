import type { ServerModule } from '../module';

export const picturesModule: ServerModule = {};
