import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Members(): ReactNode {
  return <Page name="members" />;
}
