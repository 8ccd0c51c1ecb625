import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Stages(): ReactNode {
  return <Page name="stages" />;
}
