import type { Voucher } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { amountText, Button, Fact, Note, Sheet, Text, VerifyFirst } from '@/components';
import { useWrite } from '@/hooks';

interface Props {
  voucher: Voucher;
  balance: number;
  onRedeemed: () => void;
  onClose: () => void;
}

const inPoints = (value: number): string => amountText({ value, points: true });

export function RedeemSheet({
  voucher: { id, name, pointCost },
  balance,
  onRedeemed,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const redeem = useWrite('redeemVoucher', {
    onSuccess: onRedeemed,
    done: t('points.vouchers.redeemed'),
  });
  const left = balance - pointCost;
  return (
    <Sheet open title={name} onClose={onClose}>
      <Fact label={t('points.balance')} value={inPoints(balance)} />
      <Fact strong label={t('points.vouchers.cost')} value={inPoints(pointCost)} />
      {left < 0 ? (
        <Note tone="owed">{t('points.vouchers.short', { points: inPoints(-left) })}</Note>
      ) : (
        <VerifyFirst>
          <Fact label={t('points.vouchers.left')} value={inPoints(left)} />
          <Text variant="label" tone="subtle">
            {t('points.vouchers.final')}
          </Text>
          <Button
            label={t('points.vouchers.redeem')}
            write={redeem}
            onPress={() => redeem.send({ params: { id }, body: { shownPointCost: pointCost } })}
          />
        </VerifyFirst>
      )}
    </Sheet>
  );
}
