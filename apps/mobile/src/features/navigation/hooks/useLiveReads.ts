import { useEffect } from 'react';

import { refreshReads } from '@/services/cache';
import { keepSocketOpen, onSocketEvent } from '@/services/socket';

// `ready` stands for whatever was missed while disconnected.
const CHANGES = ['ready', 'deposit:update', 'inbox:new', 'box:opened', 'clock:moved'] as const;

// The daily run sends several events at once.
const GATHER_MS = 150;

/** Holds the socket open, and refreshes the screens when the server reports a change. */
export function useLiveReads(): void {
  useEffect(() => {
    let gathering: ReturnType<typeof setTimeout> | undefined;
    const refreshSoon = (): void => {
      clearTimeout(gathering);
      gathering = setTimeout(() => refreshReads(), GATHER_MS);
    };
    const stops = [keepSocketOpen(), ...CHANGES.map((event) => onSocketEvent(event, refreshSoon))];
    return () => {
      clearTimeout(gathering);
      stops.forEach((stop) => stop());
    };
  }, []);
}
