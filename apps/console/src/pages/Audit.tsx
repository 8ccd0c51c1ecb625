import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Audit(): ReactNode {
  return <Page name="audit" />;
}
