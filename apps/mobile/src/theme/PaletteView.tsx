import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { usePalette } from './usePalette';

/** Gives the colour classes below it their values. */
export function PaletteView({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const variables = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1 web:break-keep" style={variables}>
      {children}
    </View>
  );
}
