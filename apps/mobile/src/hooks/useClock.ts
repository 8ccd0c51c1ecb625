import type { Day } from '@group-savings/core';
import { koreanDay, MINUTE_MS } from '@group-savings/core';
import { useEffect, useMemo, useState } from 'react';

import type { Output } from '@/services/api';

import { useRead } from './useRead';

export function useService(): Output<'getService'> | undefined {
  return useRead('getService').data;
}

/** The server's business clock, which the sandbox can move or freeze. */
export function useNow(tickMs = MINUTE_MS): Date {
  const { data, dataUpdatedAt } = useRead('getService', {}, { refetchInterval: MINUTE_MS });
  const [deviceMs, setDeviceMs] = useState(Date.now);

  useEffect(() => {
    const ticking = setInterval(() => setDeviceMs(Date.now()), tickMs);
    return () => clearInterval(ticking);
  }, [tickMs]);

  const elapsedMs = data?.clockRuns ? Math.max(0, deviceMs - dataUpdatedAt) : 0;
  const nowMs = data ? Date.parse(data.now) + elapsedMs : deviceMs;
  return useMemo(() => new Date(nowMs), [nowMs]);
}

export function useToday(): Day {
  return koreanDay(useNow());
}
