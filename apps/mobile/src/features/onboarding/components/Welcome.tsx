import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, Screen, Text } from '@/components';
import { useLanguageAction } from '@/features/account/hooks/useLanguageAction';
import { usePreferences } from '@/stores/preferences';

import { CircleOfSavers, FullWallet, GiftOfPoints, RisingPositions } from './Illustrations';

const CARDS = [
  { topic: 'stages', Picture: CircleOfSavers },
  { topic: 'positions', Picture: RisingPositions },
  { topic: 'wallet', Picture: FullWallet },
  { topic: 'points', Picture: GiftOfPoints },
] as const;

function finish(): void {
  usePreferences.setState({ onboarded: true });
  router.replace('/sign-in');
}

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const languageAction = useLanguageAction();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);
  const last = shown === CARDS.length - 1;

  const turnTo = (card: number): void => {
    setShown(card);
    pager.current?.scrollTo({ x: card * width, animated: false });
  };

  return (
    <Screen root scroll={false} title={t('common.appName')} action={languageAction}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}>
        {CARDS.map(({ topic, Picture }, card) => (
          <View key={topic} aria-hidden={card !== shown} className="h-full" style={{ width }}>
            <ScrollView
              tabIndex={card === shown ? 0 : -1}
              contentContainerClassName="grow justify-center gap-3 px-8 py-4">
              <View aria-hidden className="mb-4 h-60">
                <Picture />
              </View>
              <Text role="heading" aria-level={2} variant="figure" className="text-center">
                {t(`account.welcome.${topic}.title`)}
              </Text>
              <Text tone="subtle" className="text-center">
                {t(`account.welcome.${topic}.body`)}
              </Text>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View className="gap-2 p-4">
        <View
          accessible
          role="img"
          aria-label={t('account.welcome.progress', { card: shown + 1, cards: CARDS.length })}
          className="mb-4 flex-row justify-center gap-2">
          {CARDS.map(({ topic }, card) => (
            <View
              key={topic}
              className={`h-2 rounded-full ${card === shown ? 'w-6 bg-brand' : 'w-2 bg-outline'}`}
            />
          ))}
        </View>
        <Button
          label={t(last ? 'account.welcome.start' : 'common.next')}
          onPress={last ? finish : () => turnTo(shown + 1)}
        />
        <Button
          compact
          variant="text"
          label={t(last ? 'common.back' : 'account.welcome.skip')}
          onPress={last ? () => turnTo(shown - 1) : finish}
        />
      </View>
    </Screen>
  );
}
