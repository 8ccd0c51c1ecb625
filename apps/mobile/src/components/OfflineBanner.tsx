import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/hooks';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  detail: string;
  className?: string;
}

export function OfflineBanner({ detail, className = '' }: Props): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row flex-wrap items-center gap-x-2 rounded-xl bg-owed-soft px-3 py-2 ${className}`}>
      <Icon name="cloud-off-outline" tone="owed" size={18} />
      <Text bold variant="label" tone="owed">
        {t('common.offline')}
      </Text>
      <Text variant="caption" tone="owed">
        {detail}
      </Text>
    </View>
  );
}
