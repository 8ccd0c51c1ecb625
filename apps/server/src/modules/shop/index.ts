import type { ServerModule } from '../module';

export { dealsSql } from './deals';

export const shopModule: ServerModule = {};
