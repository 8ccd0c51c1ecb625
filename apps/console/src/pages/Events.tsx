import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Events(): ReactNode {
  return <Page name="events" />;
}
