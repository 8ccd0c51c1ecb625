import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Articles(): ReactNode {
  return <Page name="articles" />;
}
