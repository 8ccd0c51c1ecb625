import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Vouchers(): ReactNode {
  return <Page name="vouchers" />;
}
