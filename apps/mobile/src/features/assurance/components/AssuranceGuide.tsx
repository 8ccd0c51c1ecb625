import {
  ASSURANCE_FEE_BP,
  BASIS_POINTS,
  LATE_INTEREST_BP,
  rateText,
  wonText,
} from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components';
import { Button, Card, IconDisc, Note, Screen, Section, Text } from '@/components';
import type { Tone } from '@/theme/tones';

const PAYOUT = 1_000_000;
const DEPOSIT = 100_000;

const EXAMPLE = {
  feeRate: rateText(ASSURANCE_FEE_BP / BASIS_POINTS),
  payout: wonText(PAYOUT),
  fee: wonText((PAYOUT * ASSURANCE_FEE_BP) / BASIS_POINTS),
  lateRate: rateText(LATE_INTEREST_BP / BASIS_POINTS),
  deposit: wonText(DEPOSIT),
  interest: wonText((DEPOSIT * LATE_INTEREST_BP) / BASIS_POINTS),
};

const ICONS = {
  fee: 'piggy-bank-outline',
  cover: 'shield-check-outline',
  repay: 'cash-refund',
  interest: 'percent-outline',
  held: 'lock-outline',
  limits: 'pause-circle-outline',
} satisfies Record<string, IconName>;

function Points({ names, tone }: { names: (keyof typeof ICONS)[]; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {names.map((name) => (
        <View key={name} className="flex-row gap-3 py-1">
          <IconDisc name={ICONS[name]} tone={tone} size={36} />
          <View className="flex-1 gap-0.5">
            <Text bold>{t(`assurance.points.${name}.title`, EXAMPLE)}</Text>
            <Text variant="label" tone="subtle">
              {t(`assurance.points.${name}.body`, EXAMPLE)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function AssuranceGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('assurance.title')}>
      <View className="items-center gap-2 px-2">
        <IconDisc name="shield-check" size={72} />
        <Text variant="title" className="text-center">
          {t('assurance.promise')}
        </Text>
        <Text variant="label" tone="subtle" className="text-center">
          {t('assurance.promiseBody')}
        </Text>
      </View>
      <Section title={t('assurance.howTitle')}>
        <Points tone="brand" names={['fee', 'cover', 'repay']} />
      </Section>
      <Section title={t('assurance.lateTitle')}>
        <Points tone="owed" names={['interest', 'held', 'limits']} />
      </Section>
      <Note tone="subtle" title={t('assurance.limitTitle')}>
        {t('assurance.limit')}
      </Note>
      <Button
        variant="outlined"
        label={t('assurance.myRecord')}
        onPress={() => router.push('/arrears')}
      />
    </Screen>
  );
}
