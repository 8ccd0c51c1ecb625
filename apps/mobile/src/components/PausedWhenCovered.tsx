import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Activity, memo } from 'react';
import { Platform } from 'react-native';

/** Hiding stops a list's effects, without which it cannot take new rows, so those wait too. */
const Pausable = memo(
  function Pausable({ paused, children }: PropsWithChildren<{ paused: boolean }>): ReactNode {
    return <Activity mode={paused ? 'hidden' : 'visible'}>{children}</Activity>;
  },
  (before, after) => before.paused && after.paused
);

/** A browser measures a covered screen's rows as 0 high, and a list would load and draw them all. */
export function PausedWhenCovered({ children }: PropsWithChildren): ReactNode {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <Pausable paused={covered}>{children}</Pausable>;
}
