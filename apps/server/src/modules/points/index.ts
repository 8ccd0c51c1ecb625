import type { ServerModule } from '../module';

export const pointsModule: ServerModule = {};
