import type { HomeView } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Initials, Section, Text } from '@/components';

export function StageStrip({ stages }: Pick<HomeView, 'stages'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('stages.mine')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/stages/mine') }}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
        <View className="flex-row gap-2 px-4">
          {stages.map(({ id, name, status }) => (
            <Pressable
              key={id}
              role="button"
              onPress={() => router.push(`/stages/${id}/mine`)}
              className="w-[6.5rem] items-center active:opacity-60">
              <View
                className={`mb-1 rounded-full border-2 p-0.5 ${status === 'running' ? 'border-brand' : 'border-line'}`}>
                <Initials name={name} size={56} />
              </View>
              <Text variant="label" numberOfLines={2} className="text-center font-medium">
                {name}
              </Text>
              <Text variant="caption" tone="subtle" className="text-center">
                {t(`stages.status.${status}`)}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}
