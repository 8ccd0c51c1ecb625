import type { NavigationAction } from '@react-navigation/native';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goesBack } from '@/components/LeaveGuard';

interface Removal {
  data: { action: NavigationAction };
  defaultPrevented?: boolean;
}

export function TabStack(): ReactNode {
  const tabs = useNavigation();
  const { screen: linkedScreen }: { screen?: string } = useRoute().params ?? {};
  // A browser would let the keyboard reach the tabs that lie behind this one.
  const visibility = useIsFocused() ? '' : 'web:invisible';

  /** Going back from a screen that another tab opened returns to that tab. */
  const returnToOpener = (removal: Removal): void =>
    queueMicrotask(() => {
      if (goesBack(removal.data.action) && !removal.defaultPrevented && tabs.canGoBack())
        tabs.goBack();
    });

  return (
    <View className={`flex-1 ${visibility}`}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) =>
          route.name === linkedScreen ? { beforeRemove: returnToOpener } : {}
        }
      />
    </View>
  );
}
