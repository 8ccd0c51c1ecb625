import type { Me } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  amountText,
  Badge,
  Card,
  Divider,
  FigureTile,
  FigureTiles,
  Initials,
  ListRow,
  Loaded,
  Screen,
  Section,
  Text,
  VerifyFirst,
} from '@/components';
import { VirtualAccount } from '@/features/deposits/components/VirtualAccount';
import { useMe } from '@/hooks';

import { contactText } from '../contactText';

const MENU = [
  {
    group: 'saving',
    links: [
      { name: 'stages', icon: 'account-group-outline', path: '/stages/mine' },
      { name: 'assurance', icon: 'shield-check-outline', path: '/assurance' },
    ],
  },
  {
    group: 'perks',
    links: [
      { name: 'orders', icon: 'package-variant-closed', path: '/shop/orders' },
      { name: 'vouchers', icon: 'ticket-confirmation-outline', path: '/vouchers' },
      { name: 'boxes', icon: 'gift-outline', path: '/boxes' },
      { name: 'events', icon: 'party-popper', path: '/events' },
    ],
  },
] as const;

function Overview({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-4 pb-1">
          <Initials name={me.nickname} size={64} />
          <View className="flex-1 gap-1">
            <Text variant="title">{me.nickname}</Text>
            <Text variant="label" tone="subtle">
              {contactText(me)}
            </Text>
            <View className="flex-row flex-wrap gap-1">
              {me.verified ? (
                <Badge tone="gain" icon="check-decagram" label={t('account.me.verified')} />
              ) : (
                <Badge tone="owed" label={t('account.me.unverified')} />
              )}
              {me.operator && <Badge label={t('account.me.operator')} />}
            </View>
          </View>
        </View>
        {me.verified && (
          <>
            <Divider />
            <VirtualAccount owner={me} className="-mr-2" />
          </>
        )}
      </Card>
      <VerifyFirst reason={t('account.me.verifyReason')} />
      <FigureTiles>
        <FigureTile
          label={t('account.me.wallet')}
          value={wonText(me.walletBalance)}
          tone="gain"
          onPress={() => router.push('/wallet')}
        />
        <FigureTile
          label={t('account.me.points')}
          value={amountText({ value: me.pointBalance, points: true })}
          onPress={() => router.push('/points')}
        />
        {me.arrears > 0 && (
          <FigureTile
            label={t('account.me.arrears')}
            value={wonText(me.arrears)}
            tone="late"
            onPress={() => router.push('/arrears')}
          />
        )}
      </FigureTiles>
    </>
  );
}

export function MyPage(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen
      root
      title={t('common.tabs.me')}
      action={{
        icon: 'cog-outline',
        label: t('account.settings.title'),
        onPress: () => router.push('/me/settings'),
      }}
      onRefresh={me.refetch}>
      <Loaded query={me}>{(data) => <Overview me={data} />}</Loaded>
      {MENU.map(({ group, links }) => (
        <Section key={group} title={t(`account.me.${group}`)}>
          <Card flush>
            {links.map(({ name, icon, path }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`account.me.${name}`)}
                onPress={() => router.push(path)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
