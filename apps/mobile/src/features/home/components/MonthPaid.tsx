import type { HomeView } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Progress, Text } from '@/components';

export function MonthPaid({ total, paid }: HomeView['thisMonth']): ReactNode {
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <View className="gap-1.5 pt-1">
      <Progress value={paid / total} label={t('home.thisMonth')} />
      <Text variant="caption" tone="subtle">
        {t('home.monthPaid', { paid: wonText(paid), total: wonText(total) })}
      </Text>
    </View>
  );
}
