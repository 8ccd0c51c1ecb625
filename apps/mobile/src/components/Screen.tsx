import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/hooks';

import { AboveKeyboard } from './AboveKeyboard';
import { Icon } from './Icon';
import { LeaveGuard } from './LeaveGuard';
import type { MastheadProps } from './Masthead';
import { Masthead } from './Masthead';
import { Text } from './Text';
import { useFieldInView } from './useFieldInView';
import { usePullToRefresh } from './usePullToRefresh';

function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-4 mt-2 flex-row flex-wrap items-center gap-x-2 rounded-xl bg-owed-soft px-3 py-2">
      <Icon name="cloud-off-outline" tone="owed" size={18} />
      <Text bold variant="label" tone="owed">
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="owed">
        {t('common.offlineDetail')}
      </Text>
    </View>
  );
}

interface Props extends MastheadProps, PropsWithChildren {
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** False when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Something typed would be lost by going back. */
  unsaved?: boolean;
}

export function Screen({
  footer,
  onRefresh,
  scroll = true,
  unsaved,
  children,
  ...masthead
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = aboveTabBar ? 0 : bottom;
  const { scroller, content } = useFieldInView();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <AboveKeyboard clearance={clearance}>
      <View role="main" className="flex-1 bg-page" style={{ paddingBottom: clearance }}>
        <Masthead {...masthead} />
        <View className="w-full max-w-2xl flex-1 self-center">
          <OfflineBanner />
          {scroll ? (
            <ScrollView
              {...scroller}
              scrollEventThrottle={16}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}>
              <View ref={content} className="gap-4 p-4 pb-6">
                {children}
              </View>
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
        </View>
        {unsaved && <LeaveGuard />}
      </View>
    </AboveKeyboard>
  );
}
