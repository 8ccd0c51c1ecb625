import type { ReactNode } from 'react';
import { View } from 'react-native';

/** `value` runs from 0 to 1. */
export function Progress({ value, label }: { value: number; label: string }): ReactNode {
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-brand-soft">
      <View className="h-2 rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
