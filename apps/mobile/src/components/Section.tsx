import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Button } from './Button';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View className="gap-2">
      <View className="min-h-9 flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {title}
        </Text>
        {action && <Button compact variant="text" {...action} />}
      </View>
      {children}
    </View>
  );
}
