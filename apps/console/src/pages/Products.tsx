import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Products(): ReactNode {
  return <Page name="products" />;
}
