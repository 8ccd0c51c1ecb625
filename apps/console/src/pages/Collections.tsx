import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Collections(): ReactNode {
  return <Page name="collections" />;
}
