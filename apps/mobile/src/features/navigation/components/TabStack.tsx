import { useIsFocused } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function TabStack(): ReactNode {
  // A browser would let the keyboard reach the tabs that lie behind this one.
  const visibility = useIsFocused() ? '' : 'web:invisible';
  return (
    <View className={`flex-1 ${visibility}`}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}
