import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnswerChat } from '@/features/support/components/AnswerChat';

export default function AnswerChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnswerChat key={id} id={id} />;
}
