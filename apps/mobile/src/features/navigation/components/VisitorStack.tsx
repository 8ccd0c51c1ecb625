import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '@/stores/session';

export function VisitorStack(): ReactNode {
  const { tokens, offerIdentityCheck, returnTo } = useSession();
  if (tokens) return <Redirect href={offerIdentityCheck ? '/identity' : (returnTo ?? '/')} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
