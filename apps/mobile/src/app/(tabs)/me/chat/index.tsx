import type { ReactNode } from 'react';

import { ChatDesk } from '@/features/support/components/ChatDesk';
import { SupportChat } from '@/features/support/components/SupportChat';
import { useMe } from '@/hooks';

export default function ChatRoute(): ReactNode {
  return useMe().data?.operator ? <ChatDesk /> : <SupportChat />;
}
