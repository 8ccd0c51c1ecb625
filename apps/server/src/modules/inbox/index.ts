import type { ServerModule } from '../module';

export const inboxModule: ServerModule = {};
