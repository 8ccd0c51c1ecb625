import { cardNumberText, parseCardExpiry, TEST_CARDS, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chips, Fact, Loaded, Note, Text, TextField, useField } from '@/components';
import { useRead, useService } from '@/hooks';

import type { TypedPayment } from '../paymentForm';

const TEST_CARD = { number: cardNumberText(TEST_CARDS.approved), expiry: '12/99', cvc: '123' };

function CardFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<TypedPayment>();
  const number = useField(control, 'card.number');
  const expiry = useField(control, 'card.expiry');

  function fillTestCard(): void {
    setValue('card', TEST_CARD);
    clearErrors('card');
  }

  return (
    <>
      <TextField
        control={control}
        name="card.number"
        label={t('shop.pay.number')}
        placeholder="0000 0000 0000 0000"
        inputMode="numeric"
        autoComplete="cc-number"
        // Spaces are added only at the end, so that the cursor stays put while a digit is mended.
        onChangeText={(typed) => number.onChange(typed.replace(/\d+$/, cardNumberText))}
      />
      <View className="flex-row flex-wrap gap-4">
        <View className="min-w-28 flex-1">
          <TextField
            control={control}
            name="card.expiry"
            label={t('shop.pay.expiry')}
            placeholder="MM/YY"
            inputMode="numeric"
            autoComplete="cc-exp"
            // The number pad has no slash.
            onChangeText={(typed) => expiry.onChange(parseCardExpiry(typed) ?? typed)}
          />
        </View>
        <View className="min-w-28 flex-1">
          <TextField
            secureTextEntry
            control={control}
            name="card.cvc"
            label={t('shop.pay.cvc')}
            inputMode="numeric"
            autoComplete="cc-csc"
          />
        </View>
      </View>
      <Text variant="caption" tone="subtle">
        {t('shop.pay.privacy')}
      </Text>
      {useService()?.sandbox && (
        <Note
          tone="subtle"
          icon="flask-outline"
          action={{ label: t('shop.pay.fillTestCard'), onPress: fillTestCard }}>
          {t('common.sandbox')}{' '}
          {t('shop.pay.declining', { number: cardNumberText(TEST_CARDS.declined) })}
        </Note>
      )}
    </>
  );
}

function WalletStanding({ due }: { due: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRead('getWallet')}>
      {({ balance, available }) => (
        <View className="gap-2">
          <Fact
            label={t('shop.pay.spendable')}
            value={wonText(available)}
            hint={
              balance > available
                ? t('shop.pay.heldBack', { amount: wonText(balance - available) })
                : undefined
            }
          />
          {available < due ? (
            <Note tone="late">
              {t('shop.pay.walletShort', { amount: wonText(due - available) })}
            </Note>
          ) : (
            <Fact label={t('shop.pay.leftAfter')} value={wonText(available - due)} />
          )}
        </View>
      )}
    </Loaded>
  );
}

export function PaymentFields({ due }: { due: number }): ReactNode {
  const { t } = useTranslation();
  const payWith = useField(useFormContext<TypedPayment>().control, 'payWith');
  return (
    <View className="gap-4">
      <Chips
        label={t('shop.pay.method')}
        options={[
          { value: 'card', label: t('shop.pay.card'), icon: 'credit-card-outline' },
          { value: 'wallet', label: t('shop.pay.wallet'), icon: 'wallet-outline' },
        ]}
        value={payWith.value}
        onChange={payWith.onChange}
      />
      {payWith.value === 'card' ? <CardFields /> : <WalletStanding due={due} />}
    </View>
  );
}
