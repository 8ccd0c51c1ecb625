import type { ReactElement } from 'react';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { Platform, RefreshControl } from 'react-native';

import { useOnline, usePalette } from '@/hooks';

/** Spins for a pull alone, not for every fetch in the background. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const { brand, card } = usePalette();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  const pull = async (): Promise<void> => {
    setPulled(true);
    await refresh();
    setPulled(false);
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={pull}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={card}
    />
  );
}
