import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface Props extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  return (
    <View className="gap-1">
      {label ? (
        <Text aria-hidden bold variant="label" tone="subtle">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="late">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
