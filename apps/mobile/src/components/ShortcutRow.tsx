import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Shortcut {
  label: string;
  icon: IconName;
  path: Href;
}

export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  return (
    <Card flush className="flex-row flex-wrap">
      {shortcuts.map(({ label, icon, path }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => router.push(path)}
          className="min-w-[25%] grow items-center gap-1 px-2 py-3 active:bg-well">
          <Icon name={icon} tone="brand" size={24} />
          <Text variant="caption">{label}</Text>
        </Pressable>
      ))}
    </Card>
  );
}
