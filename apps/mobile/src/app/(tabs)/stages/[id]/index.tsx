import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StageDetail } from '@/features/stages/components/StageDetail';

export default function StageRoute(): ReactNode {
  const { id, position } = useLocalSearchParams<{ id: string; position?: string }>();
  return <StageDetail key={`${id} ${position}`} id={id} suggested={Number(position)} />;
}
