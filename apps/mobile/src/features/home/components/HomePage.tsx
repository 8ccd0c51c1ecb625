import type { HomeView } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  amountText,
  Card,
  FigureTile,
  FigureTiles,
  Loaded,
  SandboxNote,
  Screen,
  Section,
  VerifyFirst,
} from '@/components';
import { ArrearsNote } from '@/features/assurance/components/ArrearsNote';
import { NoticeRow } from '@/features/inbox/components/NoticeRow';
import { CheckIn } from '@/features/points/components/CheckIn';
import { DealsStrip } from '@/features/shop/components/DealsStrip';
import { useRead } from '@/hooks';

import { NextDeposit } from './NextDeposit';
import { Shortcuts } from './Shortcuts';
import { StageStrip } from './StageStrip';

const openInbox = (): void => router.push('/inbox');

function Overview({ home }: { home: HomeView }): ReactNode {
  const { t } = useTranslation();
  const { total, paid } = home.thisMonth;
  return (
    <>
      <ArrearsNote arrears={home.arrears} heldPayouts={home.heldPayouts} />
      <FigureTiles>
        <FigureTile
          label={t('wallet.title')}
          value={wonText(home.walletBalance)}
          tone="gain"
          onPress={() => router.push('/wallet')}
        />
        <FigureTile
          label={t('points.title')}
          value={amountText({ value: home.pointBalance, points: true })}
          onPress={() => router.push('/points')}
        />
        <FigureTile
          label={t(total > 0 && paid === total ? 'home.paidThisMonth' : 'home.thisMonth')}
          value={wonText(total)}
          tone={paid < total ? 'owed' : 'ink'}
          onPress={() => router.push('/stages/mine')}
        />
      </FigureTiles>
      {home.verified ? (
        <NextDeposit home={home} />
      ) : (
        <VerifyFirst reason={t('account.me.verifyReason')} />
      )}
      <CheckIn checkedIn={home.checkedIn} />
      <Shortcuts />
      {home.stages.length > 0 && <StageStrip stages={home.stages} />}
      <DealsStrip deals={home.deals} />
      {home.latestNotices.length > 0 && (
        <Section
          title={t('home.activity')}
          action={{ label: t('common.seeAll'), onPress: openInbox }}>
          <Card flush>
            {home.latestNotices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function HomePage(): ReactNode {
  const { t } = useTranslation();
  const home = useRead('getHome');
  const { nickname, unreadNotices: unread } = home.data ?? {};
  return (
    <Screen
      root
      title={nickname ? t('home.greeting', { nickname }) : t('common.tabs.home')}
      action={{
        icon: 'bell-outline',
        label: unread ? t('home.unread', { unread }) : t('inbox.title'),
        count: unread,
        onPress: openInbox,
      }}
      onRefresh={home.refetch}>
      <SandboxNote />
      <Loaded query={home}>{(data) => <Overview home={data} />}</Loaded>
    </Screen>
  );
}
