import type { ServerEvents } from '@group-savings/core';
import { useEffect, useEffectEvent } from 'react';

import { onSocketEvent } from '@/services/socket';

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handle: (data: ServerEvents[Event]) => void
): void {
  const onEvent = useEffectEvent(handle);
  useEffect(() => onSocketEvent(event, (data) => onEvent(data)), [event]);
}
