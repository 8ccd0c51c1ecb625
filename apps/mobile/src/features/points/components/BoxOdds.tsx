import { BOX_ODDS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Card, Text } from '@/components';

export function BoxOdds(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="label" tone="subtle">
        {t('points.boxes.odds')}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-2">
        {BOX_ODDS.map(({ points, percent }) => (
          <View key={points} className="items-center">
            <Amount points value={points} />
            <Text variant="label" tone="subtle">
              {percent}%
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
