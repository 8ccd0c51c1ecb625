import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountBadge,
  amountText,
  Card,
  Chips,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '@/components';
import { useDates, useMe, usePaged } from '@/hooks';
import { copyText } from '@/services/share';

import { RedeemSheet } from './RedeemSheet';

const VIEWS = ['catalog', 'mine'] as const;

function Catalog({ balance, onRedeemed }: { balance?: number; onRedeemed: () => void }): ReactNode {
  const { t } = useTranslation();
  const catalog = usePaged('listVouchers');
  const [chosenId, choose] = useState<string>();
  const chosen = catalog.items.find(({ id }) => id === chosenId);
  return (
    <>
      <PagedList
        query={catalog}
        renderItem={({ id, name, pointCost }) => (
          <Card flush>
            <ListRow
              icon="ticket-confirmation-outline"
              title={name}
              right={<AmountBadge points tone="brand" value={pointCost} />}
              onPress={() => choose(id)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('points.vouchers.none')}
            body={t('points.vouchers.noneBody')}
          />
        }
      />
      {chosen && balance !== undefined && (
        <RedeemSheet
          voucher={chosen}
          balance={balance}
          onRedeemed={onRedeemed}
          onClose={() => choose(undefined)}
        />
      )}
    </>
  );
}

function MyVouchers(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const mine = usePaged('listMyVouchers');
  return (
    <PagedList
      query={mine}
      renderItem={({ name, code, at }) => (
        <Card>
          <Text bold>{name}</Text>
          <View className="flex-row items-center rounded-xl bg-brand-soft py-1 pl-4 pr-1">
            <Text variant="heading" tone="brand" className="flex-1">
              {code}
            </Text>
            <IconButton
              icon="content-copy"
              label={t('points.vouchers.copy', { name })}
              onPress={() => copyText(code)}
            />
          </View>
          <Text variant="caption" tone="subtle">
            {dates.fullDay(at)}
          </Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="ticket-confirmation-outline"
          title={t('points.vouchers.noneMine')}
          body={t('points.vouchers.noneMineBody')}
        />
      }
    />
  );
}

export function Vouchers(): ReactNode {
  const { t } = useTranslation();
  const balance = useMe().data?.pointBalance;
  const [view, setView] = useState<(typeof VIEWS)[number]>('catalog');
  const subtitle =
    balance === undefined
      ? undefined
      : t('points.vouchers.available', { balance: amountText({ value: balance, points: true }) });
  return (
    <Screen title={t('points.vouchers.title')} subtitle={subtitle} scroll={false}>
      <View className="px-4 pt-3">
        <Chips
          label={t('points.vouchers.title')}
          options={VIEWS.map((value) => ({ value, label: t(`points.vouchers.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'mine' ? (
        <MyVouchers />
      ) : (
        <Catalog balance={balance} onRedeemed={() => setView('mine')} />
      )}
    </Screen>
  );
}
