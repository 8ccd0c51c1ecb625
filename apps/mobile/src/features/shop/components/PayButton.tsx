import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import type { WriteState } from '@/hooks';
import { useRead } from '@/hooks';

import type { TypedPayment } from '../paymentForm';

interface Props {
  due: number;
  write: WriteState;
  disabled?: boolean;
  onPress: () => void;
}

export function PayButton({ due, disabled, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  const fromWallet = useWatch<TypedPayment>({ name: 'payWith' }) === 'wallet';
  const { available = due } = useRead('getWallet', {}, { enabled: fromWallet }).data ?? {};
  return (
    <Button
      label={due > 0 ? t('shop.pay.submit', { amount: wonText(due) }) : t('shop.pay.withPoints')}
      disabled={disabled || (fromWallet && available < due)}
      {...rest}
    />
  );
}
