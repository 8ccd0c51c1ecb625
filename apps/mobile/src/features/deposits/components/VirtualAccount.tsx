import type { Me } from '@group-savings/core';
import { bankName } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TABULAR, Text } from '@/components';
import { useLanguage } from '@/hooks';
import { copyText } from '@/services/share';

interface Props {
  owner: Pick<Me, 'name' | 'virtualAccountNo' | 'virtualAccountBank'>;
  className?: string;
  /** False where a larger button does the copying. */
  copyButton?: boolean;
}

export function VirtualAccount({ owner, className = '', copyButton = true }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, virtualAccountNo: number, virtualAccountBank: bank } = owner;
  if (!number || !bank) return null;

  return (
    <View className={`flex-row items-center ${className}`}>
      <View className="flex-1">
        <Text variant="caption" tone="subtle">
          {t('account.me.virtualAccount')}
        </Text>
        <Text selectable variant="heading" style={TABULAR}>
          {number}
        </Text>
        <Text variant="label" tone="subtle">
          {t('myStage.account.heldBy', { bank: bankName(bank, language), name })}
        </Text>
      </View>
      {copyButton && (
        <IconButton
          icon="content-copy"
          label={t('myStage.account.copy')}
          onPress={() => copyText(number, t('myStage.account.copied'))}
        />
      )}
    </View>
  );
}
