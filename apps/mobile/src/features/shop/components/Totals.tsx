import type { Order } from '@group-savings/core';
import { SHIPPING_FEE_WON, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Card, Divider, Fact } from '@/components';

interface Props extends Pick<Order, 'total'> {
  pointsUsed?: number;
  /** Names what is left after points. */
  restLabel: string;
}

export function Totals({ total, pointsUsed = 0, restLabel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card label={t('shop.totals.title')}>
      <Fact label={t('shop.totals.items')} value={wonText(total - SHIPPING_FEE_WON)} />
      <Fact
        label={t('shop.totals.shipping')}
        value={
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <Badge tone="gain" label={t('shop.freeShipping')} />
            <Amount value={SHIPPING_FEE_WON} />
          </View>
        }
      />
      {pointsUsed > 0 && <Fact label={t('shop.checkout.points')} value={wonText(-pointsUsed)} />}
      <Divider />
      <Fact strong label={restLabel} value={wonText(total - pointsUsed)} />
    </Card>
  );
}
