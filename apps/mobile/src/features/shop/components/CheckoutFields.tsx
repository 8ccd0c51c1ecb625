import { MIN_CARD_WON, usablePoints, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, amountText, Button, Card, Text, TextField } from '@/components';

import type { TypedCheckout } from '../paymentForm';

export function DeliveryFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedCheckout>();
  return (
    <Card>
      <View className="gap-4">
        <TextField
          control={control}
          name="recipient"
          label={t('shop.delivery.recipient')}
          autoComplete="name"
        />
        <TextField
          control={control}
          name="phone"
          label={t('shop.delivery.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="postalCode"
          label={t('shop.delivery.postalCode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <TextField
          control={control}
          name="address"
          label={t('shop.delivery.address')}
          hint={t('shop.delivery.addressHint')}
          autoComplete="street-address"
        />
      </View>
    </Card>
  );
}

export function PointsField({ total, balance }: { total: number; balance: number }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<TypedCheckout>();
  const payWith = useWatch({ control, name: 'payWith' });
  const usable = usablePoints(total, balance, payWith);
  const keptForCard = usable < Math.min(total, balance);
  // Checked as it is typed, since the totals follow it.
  const setPoints = (typed: string): void =>
    setValue('pointsUsed', typed.replaceAll(',', ''), { shouldValidate: true, shouldDirty: true });
  useEffect(() => void trigger('pointsUsed'), [trigger, payWith, total, balance]);

  return (
    <Card>
      <AmountField
        points
        control={control}
        name="pointsUsed"
        label={t('shop.checkout.pointsToUse')}
        placeholder="0"
        hint={keptForCard ? t('shop.checkout.cardMinimum', { amount: wonText(MIN_CARD_WON) }) : ''}
        onChangeText={setPoints}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" tone="subtle" className="shrink">
          {t('shop.checkout.pointBalance', {
            points: amountText({ value: balance, points: true }),
          })}
        </Text>
        <Button
          compact
          variant="tonal"
          label={t('shop.checkout.useAll')}
          disabled={usable === 0}
          onPress={() => setPoints(String(usable))}
        />
      </View>
    </Card>
  );
}
