import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Sandbox(): ReactNode {
  return <Page name="sandbox" />;
}
