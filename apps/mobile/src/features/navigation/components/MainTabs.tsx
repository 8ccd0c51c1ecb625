import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TABS } from '../tabs';

import { SignedInOnly } from './SignedInOnly';
import { SignedInWork } from './SignedInWork';
import { TabBar } from './TabBar';

export function MainTabs(): ReactNode {
  return (
    <SignedInOnly>
      <SignedInWork />
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ folder }) => (
          <Tabs.Screen key={folder} name={folder} />
        ))}
      </Tabs>
    </SignedInOnly>
  );
}
