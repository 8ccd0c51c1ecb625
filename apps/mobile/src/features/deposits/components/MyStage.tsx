import type { StageMoney } from '@group-savings/core';
import { isForming } from '@group-savings/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Loaded, Screen, Section, Skeleton } from '@/components';
import { PrepaidCredit } from '@/features/wallet/components/PrepaidCredit';
import { useMe, useRead } from '@/hooks';
import { refreshReads } from '@/services/cache';

import { PendingNote } from './depositMarks';
import { DepositRows } from './DepositRows';
import { FormingStage } from './FormingStage';
import { MonthsTrack } from './MonthsTrack';
import { PayoutCard } from './PayoutCard';
import { SendNow } from './SendNow';
import { WhoHasPaid } from './WhoHasPaid';

function StartedStage({ id, money }: { id: string; money: StageMoney }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MonthsTrack {...money} />
      {money.deposits.map((deposit) => (
        <PendingNote key={deposit.id} deposit={deposit} />
      ))}
      <SendNow {...money} />
      <PrepaidCredit />
      <PayoutCard {...money} />
      <WhoHasPaid {...money} />
      <Section title={t('myStage.schedule.title')}>
        <DepositRows deposits={money.deposits} />
      </Section>
      <Card flush>
        <ListRow
          icon="table"
          title={t('myStage.table')}
          onPress={() => router.push(`/stages/${id}`)}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('stages.detail.protection')}
          onPress={() => router.push('/assurance')}
        />
      </Card>
    </>
  );
}

export function MyStage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const stage = useRead('getStage', { params: { id } });
  const { name, months, status = 'running', positions } = stage.data ?? {};
  const money = useRead('getStageMoney', { params: { id } }, { enabled: !isForming(status) });
  const mine = positions?.find(({ memberId }) => memberId === me.data?.id);

  function content(): ReactNode {
    if (!stage.data || !me.data) return <Loaded query={me}>{() => null}</Loaded>;
    if (!mine || status === 'cancelled') {
      // A cached table may be from before the member joined.
      return stage.isFetching ? <Skeleton /> : <Redirect href={`/stages/${id}`} />;
    }
    if (isForming(status)) return <FormingStage stage={stage.data} mine={mine} />;
    return <Loaded query={money}>{(data) => <StartedStage id={id} money={data} />}</Loaded>;
  }

  return (
    <Screen
      title={name ?? t('myStage.title')}
      subtitle={
        mine &&
        `${t(`stages.status.${status}`)} · ${t('myStage.position', { position: mine.index, months })}`
      }
      onRefresh={() => refreshReads(['getStage', 'getStageMoney', 'getWallet'])}>
      <Loaded query={stage}>{content}</Loaded>
    </Screen>
  );
}
