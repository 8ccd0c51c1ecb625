import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Today(): ReactNode {
  return <Page name="today" />;
}
