import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Orders(): ReactNode {
  return <Page name="orders" />;
}
