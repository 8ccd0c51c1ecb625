import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Faq(): ReactNode {
  return <Page name="faq" />;
}
