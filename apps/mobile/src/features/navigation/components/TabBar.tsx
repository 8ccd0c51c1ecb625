import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { goBack, Icon } from '@/components';

import type { Tab } from '../tabs';
import { TABS } from '../tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { preventedRoutes } = usePreventRemoveContext();

  /** A tab opens on its first screen, unless that would throw away something typed there. */
  const open = ({ folder, first }: Tab, selected: boolean): void => {
    const route = state.routes.find(({ name }) => name === folder);
    if (route && preventedRoutes[route.key]?.preventRemove)
      return selected ? goBack() : navigation.navigate(folder);

    // A link may have begun the stack with another screen.
    const bottom = route?.state?.routes[0];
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
            onPress={() => open(tab, selected)}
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
