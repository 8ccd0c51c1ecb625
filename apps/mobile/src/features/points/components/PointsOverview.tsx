import type { PointEntry, PointType } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components';
import {
  Amount,
  AmountBadge,
  amountText,
  Card,
  EmptyState,
  ListRow,
  Loaded,
  PagedList,
  Screen,
  ShortcutRow,
  Text,
} from '@/components';
import { useDates, useMe, usePaged } from '@/hooks';

import { AttendanceCalendar } from './AttendanceCalendar';

const ICONS: Record<PointType, IconName> = {
  attendance: 'calendar-check-outline',
  event: 'party-popper',
  wallet_daily: 'wallet-outline',
  box: 'gift-outline',
  share: 'share-variant-outline',
  voucher: 'ticket-confirmation-outline',
  shop: 'shopping-outline',
};

function EntryRow({ type, delta, balanceAfter, at }: PointEntry): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const what = t(`points.types.${type}`);
  const isRefund = delta > 0 && (type === 'shop' || type === 'voucher');
  const balance = amountText({ value: balanceAfter, points: true });
  return (
    <Card flush>
      <ListRow
        icon={ICONS[type]}
        title={isRefund ? t('points.returned', { what }) : what}
        subtitle={`${dates.shortDay(at)} · ${t('points.balanceAfter', { balance })}`}
        right={<AmountBadge signed points value={delta} />}
      />
    </Card>
  );
}

function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Card>
      <Text variant="label" tone="subtle">
        {t('points.balance')}
      </Text>
      <Loaded query={me}>
        {({ pointBalance }) => <Amount points variant="hero" value={pointBalance} />}
      </Loaded>
      <Text variant="label" tone="subtle">
        {t('points.worth')}
      </Text>
    </Card>
  );
}

export function PointsOverview(): ReactNode {
  const { t } = useTranslation();
  const entries = usePaged('listPointEntries');
  return (
    <Screen title={t('points.title')} scroll={false}>
      <PagedList
        query={entries}
        header={
          <>
            <BalanceCard />
            <ShortcutRow
              shortcuts={[
                { label: t('points.vouchers.title'), icon: ICONS.voucher, path: '/vouchers' },
                { label: t('points.boxes.title'), icon: ICONS.box, path: '/boxes' },
                { label: t('points.events.title'), icon: ICONS.event, path: '/events' },
              ]}
            />
            <AttendanceCalendar />
            <Text role="heading" aria-level={2} variant="heading">
              {t('points.history')}
            </Text>
          </>
        }
        renderItem={(entry) => <EntryRow {...entry} />}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t('points.noHistory')}
            body={t('points.noHistoryBody')}
          />
        }
      />
    </Screen>
  );
}
