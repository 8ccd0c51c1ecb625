import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MyStage } from '@/features/deposits/components/MyStage';

export default function MyStageRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MyStage key={id} id={id} />;
}
