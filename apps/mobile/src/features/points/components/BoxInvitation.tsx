import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, isRefusal, Refusal, Screen, VerifyFirst } from '@/components';
import { useWrite } from '@/hooks';

import { BoxOdds } from './BoxOdds';
import { BoxReveal } from './BoxReveal';

export function BoxInvitation({ shareCode }: { shareCode: string }): ReactNode {
  const { t } = useTranslation();
  const open = useWrite('openBox');
  const claim = useWrite('claimBox', {
    onSuccess: ({ id }) => open.send({ params: { id } }),
    onError: isRefusal,
  });
  return (
    <Screen title={t('points.boxes.giftTitle')}>
      <Card>
        <BoxReveal prize={open.data?.prizePoints} caption={t('points.boxes.giftBody')} />
      </Card>
      <Refusal error={claim.error} />
      <VerifyFirst>
        {open.data ? (
          <Button label={t('points.boxes.toPoints')} onPress={() => router.replace('/points')} />
        ) : (
          <Button
            label={t('points.boxes.openGift')}
            write={open.pending ? open : claim}
            onPress={() => claim.send({ body: { shareCode } })}
          />
        )}
      </VerifyFirst>
      <BoxOdds />
    </Screen>
  );
}
