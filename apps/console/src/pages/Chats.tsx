import type { ReactNode } from 'react';

import { Page } from '../kit';

export function Chats(): ReactNode {
  return <Page name="chats" />;
}
