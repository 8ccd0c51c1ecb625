import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TABULAR } from './Amount';
import { Text } from './Text';

interface Props {
  label: string;
  value: ReactNode;
  hint?: string;
  /** For a total. */
  strong?: boolean;
}

/** A label and its value. The value drops to its own line before it would be cut short. */
export function Fact({ label, value, hint, strong }: Props): ReactNode {
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Text
          variant={strong ? 'body' : 'label'}
          tone={strong ? 'ink' : 'subtle'}
          bold={strong}
          className="shrink">
          {label}
        </Text>
        <View className="ml-auto max-w-full">
          {typeof value === 'object' ? (
            value
          ) : (
            <Text bold variant={strong ? 'heading' : 'body'} className="text-right" style={TABULAR}>
              {value}
            </Text>
          )}
        </View>
      </View>
      {hint ? (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
