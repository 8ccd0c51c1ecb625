import { useMidnightRefresh } from '@/features/home/hooks/useMidnightRefresh';
import { useReminders } from '@/features/inbox/hooks/useReminders';
import { useShareRewards } from '@/features/points/hooks/useShareRewards';
import { useChatDelivery } from '@/features/support/hooks/useChatDelivery';

import { useLiveReads } from '../hooks/useLiveReads';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function SignedInWork(): null {
  useLiveReads();
  useMidnightRefresh();
  useReminders();
  useShareRewards();
  useChatDelivery();
  return null;
}
