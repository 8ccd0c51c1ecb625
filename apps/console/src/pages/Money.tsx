import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Money(): ReactNode {
  return <Page name="money" />;
}
