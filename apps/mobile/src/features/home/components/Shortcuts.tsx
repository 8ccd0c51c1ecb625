import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Icon, IconDisc, Section, Text } from '@/components';

const GOALS = [
  { audience: 'quick', icon: 'lightning-bolt', tone: 'owed' },
  { audience: 'plan', icon: 'calendar-month', tone: 'brand' },
  { audience: 'returns', icon: 'trending-up', tone: 'gain' },
] as const;

const PLACES = [
  { name: 'create', icon: 'plus-circle-outline', path: '/stages/new' },
  { name: 'boxes', icon: 'gift-outline', path: '/boxes' },
  { name: 'vouchers', icon: 'ticket-confirmation-outline', path: '/vouchers' },
  { name: 'assurance', icon: 'shield-check-outline', path: '/assurance' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.findStage')}>
      <View className="flex-row gap-2">
        {GOALS.map(({ audience, icon, tone }) => (
          <Card
            key={audience}
            flush
            label={t(`home.goals.${audience}`)}
            onPress={() => router.navigate(`/stages?audience=${audience}`)}
            className="flex-1 items-center gap-2 px-2 py-4">
            <IconDisc name={icon} tone={tone} />
            <Text bold variant="label" className="text-center">
              {t(`home.goals.${audience}`)}
            </Text>
          </Card>
        ))}
      </View>
      <Card flush className="flex-row flex-wrap">
        {PLACES.map(({ name, icon, path }) => (
          <Pressable
            key={name}
            role="button"
            onPress={() => router.push(path)}
            className="min-w-[25%] grow items-center gap-1 px-2 py-3 active:bg-well">
            <Icon name={icon} tone="brand" size={24} />
            <Text variant="caption">{t(`home.places.${name}`)}</Text>
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}
