import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components';

import type { Tab } from '../tabs';
import { TABS } from '../tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  /** A tab opens on its first screen, even when a link began its stack with another. */
  const open = ({ folder, first }: Tab): void => {
    const bottom = state.routes.find((route) => route.name === folder)?.state?.routes[0];
    const routes = [bottom?.name === first ? bottom : { name: first }];
    navigation.navigate(folder, { state: { routes } });
  };

  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map((tab) => {
        const selected = state.routes[state.index]?.name === tab.folder;
        const label = t(`common.tabs.${tab.name}`);
        return (
          <Pressable
            key={tab.name}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => open(tab)}
            className="max-w-32 flex-1 items-center gap-0.5 py-2 active:opacity-60">
            <View
              className={`rounded-[14px] px-4 py-0.5 ${selected ? 'bg-brand-soft' : 'bg-card'}`}>
              <Icon
                name={selected ? tab.icon : `${tab.icon}-outline`}
                tone={selected ? 'brand' : 'subtle'}
                size={24}
              />
            </View>
            <Text
              allowFontScaling={false}
              className={`text-[12px] ${selected ? 'font-bold text-brand' : 'text-subtle'}`}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
