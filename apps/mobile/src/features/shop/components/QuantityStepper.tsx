import { MAX_LINE_QTY } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TABULAR, Text } from '@/components';

interface Props {
  value: number;
  stock: number;
  onChange: (qty: number) => void;
}

export function QuantityStepper({ value, stock, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-well">
      <IconButton
        icon="minus"
        label={t('shop.product.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text bold aria-live="polite" className="min-w-7 text-center" style={TABULAR}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('shop.product.more')}
        disabled={value >= Math.min(stock, MAX_LINE_QTY)}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
