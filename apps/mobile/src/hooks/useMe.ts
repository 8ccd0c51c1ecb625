import type { Me } from '@group-savings/core';
import type { Read } from '@group-savings/core/client';
import { router } from 'expo-router';

import { useRead } from './useRead';

export function useMe(): Read<Me> {
  return useRead('getMe');
}

/** Runs an action for a member. Anyone else gets the identity check, which returns here. */
export function useVerifyFirst(): (action: () => void) => void {
  const unverified = useMe().data?.verified === false;
  return (action) => (unverified ? router.push('/identity') : action());
}
