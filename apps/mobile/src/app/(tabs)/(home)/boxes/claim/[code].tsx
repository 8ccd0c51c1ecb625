import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BoxInvitation } from '@/features/points/components/BoxInvitation';

export default function ClaimBoxRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <BoxInvitation key={code} shareCode={code} />;
}
