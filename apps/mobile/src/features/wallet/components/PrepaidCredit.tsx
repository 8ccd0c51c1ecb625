import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fact, Text } from '@/components';
import { useOnline, useRead } from '@/hooks';

import { WithdrawalSheet } from './WithdrawalSheet';

/** Draws nothing for a member without any. */
export function PrepaidCredit(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [refunding, setRefunding] = useState(false);
  const { prepaidCredit = 0, refundableCredit = 0 } = useRead('getWallet').data ?? {};
  const unconfirmed = prepaidCredit - refundableCredit;

  return (
    <>
      {prepaidCredit > 0 && (
        <Card label={t('wallet.credit.title')}>
          <Fact strong label={t('wallet.credit.title')} value={wonText(prepaidCredit)} />
          <Text variant="label" tone="subtle">
            {t('wallet.credit.body')}
          </Text>
          {unconfirmed > 0 && (
            <Text variant="label" tone="subtle">
              {t('wallet.credit.unconfirmed', { amount: wonText(unconfirmed) })}
            </Text>
          )}
          {refundableCredit > 0 && (
            <Button
              compact
              variant="outlined"
              label={t('wallet.credit.refund')}
              disabled={!online}
              onPress={() => setRefunding(true)}
            />
          )}
        </Card>
      )}
      {refunding && (
        <WithdrawalSheet
          source="prepaid"
          available={refundableCredit}
          onClose={() => setRefunding(false)}
        />
      )}
    </>
  );
}
