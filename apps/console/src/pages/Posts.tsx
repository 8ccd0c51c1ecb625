import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Posts(): ReactNode {
  return <Page name="posts" />;
}
