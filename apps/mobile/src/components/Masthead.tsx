import { HEADER_GRADIENT } from '@group-savings/core';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './Icon';
import { Text } from './Text';

/** The violet band under the status bar, with a wave as its lower edge. */
export function VioletBand({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  const { page } = usePalette();
  return (
    <LinearGradient
      colors={HEADER_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: top }}>
      {children}
      <View aria-hidden className="-mb-px">
        <Svg width="100%" height={20} viewBox="0 0 360 20" preserveAspectRatio="none">
          <Path d="M0 9C48 20 104 20 172 10S300 -2 360 8V20H0Z" fill={page} />
        </Svg>
      </View>
    </LinearGradient>
  );
}

export interface MastheadProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab, which has no way back. */
  root?: boolean;
  action?: Action & { icon: IconName; count?: number; disabled?: boolean };
}

/** Goes Home from a screen that a link opened, which has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Masthead({ title, subtitle, root, action }: MastheadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <VioletBand>
      <View className="min-h-16 w-full max-w-2xl flex-row items-center self-center px-2 pb-1 pt-3">
        {!root && (
          <IconButton icon="arrow-left" tone="white" label={t('common.back')} onPress={goBack} />
        )}
        <View className="flex-1 px-2">
          <Text role="heading" numberOfLines={2} variant={root ? 'figure' : 'title'} tone="white">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" tone="white">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && (
          <View>
            <IconButton tone="white" {...action} />
            {action.count ? (
              <View className="pointer-events-none absolute right-0 top-0 min-w-5 items-center rounded-full bg-red-600 px-1 py-0.5">
                <Text bold variant="caption" tone="white" maxFontSizeMultiplier={1.2}>
                  {action.count > 99 ? '99+' : action.count}
                </Text>
              </View>
            ) : null}
          </View>
        )}
      </View>
    </VioletBand>
  );
}
