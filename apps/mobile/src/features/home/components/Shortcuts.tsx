import { AUDIENCES } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconDisc, Section, ShortcutRow, Text } from '@/components';
import { AUDIENCE_LOOK } from '@/features/stages/audiences';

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
        {AUDIENCES.map((audience) => (
          <Card
            key={audience}
            flush
            label={t(`home.goals.${audience}`)}
            onPress={() => router.navigate(`/stages?audience=${audience}`)}
            className="flex-1 items-center gap-2 px-2 py-4">
            <IconDisc name={AUDIENCE_LOOK[audience].icon} tone={AUDIENCE_LOOK[audience].tone} />
            <Text bold variant="label" className="text-center">
              {t(`home.goals.${audience}`)}
            </Text>
          </Card>
        ))}
      </View>
      <ShortcutRow
        shortcuts={PLACES.map((place) => ({ ...place, label: t(`home.places.${place.name}`) }))}
      />
    </Section>
  );
}
