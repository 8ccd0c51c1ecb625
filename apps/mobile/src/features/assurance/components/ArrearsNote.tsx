import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';

interface Props {
  arrears: number;
  heldPayouts: number;
  repaymentPending?: number;
}

/** The way to the Arrears screen, for as long as anything is owed or held back. */
export function ArrearsNote({ arrears, heldPayouts, repaymentPending = 0 }: Props): ReactNode {
  const { t } = useTranslation();
  if (arrears + heldPayouts + repaymentPending === 0) return null;
  const state = arrears > 0 ? 'owing' : 'repaid';
  const tone = arrears > 0 ? 'late' : 'owed';

  return (
    <Card tone={tone} onPress={() => router.push('/arrears')} className="flex-row items-center">
      <Icon name={arrears > 0 ? 'alert-circle' : 'clock-outline'} tone={tone} size={24} />
      <View className="flex-1 pl-1">
        <Text bold tone={tone}>
          {t(`assurance.note.${state}`, { amount: wonText(arrears) })}
        </Text>
        <Text variant="label">
          {t(`assurance.note.${state}${heldPayouts > 0 ? 'Held' : 'Body'}`, {
            amount: wonText(heldPayouts),
          })}
        </Text>
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Card>
  );
}
