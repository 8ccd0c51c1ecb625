import { useEffect, useRef } from 'react';

import { useService, useToday } from '@/hooks';
import { refreshReads } from '@/services/cache';

/** Late interest, wallet points and the check-in all change with the date, and no event says so. */
export function useMidnightRefresh(): void {
  const today = useToday();
  const known = useService() !== undefined;
  const last = useRef<string>(undefined);

  useEffect(() => {
    if (!known) return;
    if (last.current && last.current !== today) void refreshReads();
    last.current = today;
  }, [known, today]);
}
