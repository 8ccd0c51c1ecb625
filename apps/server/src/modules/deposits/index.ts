import type { Day } from '@group-savings/core';

import type { Queries } from '../../platform';
import type { ServerModule } from '../module';

export const depositsModule: ServerModule = {};

/** Nobody owes anything while there are no deposits. */
export async function arrearsOf(_queries: Queries, _userId: string, _today: Day): Promise<number> {
  return 0;
}
