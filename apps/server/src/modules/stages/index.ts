import type { ServerModule } from '../module';

export const stagesModule: ServerModule = {};
