import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';
import { LeaveGuard } from './LeaveGuard';
import type { MastheadProps } from './Masthead';
import { Masthead } from './Masthead';
import { OfflineBanner } from './OfflineBanner';
import { useFieldInView } from './useFieldInView';
import { usePullToRefresh } from './usePullToRefresh';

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
  const { t } = useTranslation();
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
          <OfflineBanner detail={t('common.offlineDetail')} className="mx-4 mt-2" />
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
