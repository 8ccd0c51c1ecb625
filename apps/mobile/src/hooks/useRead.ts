import type { Routes } from '@group-savings/core';
import { createReads } from '@group-savings/core/client';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { callRoute } from '@/services/api';

/** Screens stay mounted under others, so coming back to one must fetch as opening it does. */
function useRefetchOnReturn(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  enabled = true
): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (enabled) return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, refetch, enabled]);
}

export const { useRead, usePaged } = createReads<Routes>(callRoute, useRefetchOnReturn);
