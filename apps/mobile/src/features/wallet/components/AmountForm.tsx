import { positiveAmount, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { AmountField, Button, Chip, Refusal } from '@/components';
import type { WriteState } from '@/hooks';
import { useShapeForm } from '@/hooks';
import type { ApiFailure } from '@/services/failure';

interface Props {
  initial?: number;
  /** The most that may be entered, which a chip fills in. */
  most?: number;
  sendLabel: string;
  write: WriteState & { error: ApiFailure | null };
  onSend: (amount: number) => void;
}

export function AmountForm({ initial, most, sendLabel, write, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const limit = most ?? Infinity;
  const shape = z.object({ amount: positiveAmount.refine((won) => won <= limit, 'too_large') });
  const form = useShapeForm(shape, { amount: initial || '' });
  const submit = form.handleSubmit(({ amount }) => onSend(amount));
  const tooMuch = most !== undefined && form.formState.errors.amount?.message === 'too_large';

  return (
    <>
      <View className="gap-2">
        <AmountField
          control={form.control}
          name="amount"
          label={t('wallet.amount.label')}
          {...(tooMuch && { error: t('wallet.amount.tooMuch', { amount: wonText(most) }) })}
        />
        {most ? (
          <View className="flex-row">
            <Chip
              label={t('wallet.amount.all', { amount: wonText(most) })}
              onPress={() => form.setValue('amount', most, { shouldValidate: true })}
            />
          </View>
        ) : null}
      </View>
      <Refusal error={write.error} />
      <Button label={sendLabel} write={write} onPress={submit} />
    </>
  );
}
