import { SHARE_POINTS, SHARE_REWARDS_PER_DAY } from '@group-savings/core';
import type { RandomBox } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountBadge,
  Button,
  Card,
  EmptyState,
  ListRow,
  Note,
  PagedList,
  Screen,
  Sheet,
} from '@/components';
import type { Write } from '@/hooks';
import { useDates, usePaged, useWrite } from '@/hooks';
import { shareLink } from '@/services/share';

import { BoxOdds } from './BoxOdds';
import { BoxReveal } from './BoxReveal';

function BoxCard({ box, open }: { box: RandomBox; open: Write<'openBox'> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { id, prizePoints, shareCode, shared, sharedFromId } = box;
  const origin = sharedFromId ? 'fromFriend' : 'fromCheckIn';
  const canShare = shareCode !== null && !shared;
  return (
    <Card flush>
      <ListRow
        icon={prizePoints ? 'gift-open-outline' : 'gift-outline'}
        title={t('points.boxes.box', { day: dates.day(box.createdAt) })}
        subtitle={t(`points.boxes.${shared ? 'taken' : origin}`)}
        right={prizePoints ? <AmountBadge signed points value={prizePoints} /> : null}
      />
      {(canShare || !prizePoints) && (
        <View className="flex-row flex-wrap justify-end gap-2 px-4 pb-3">
          {canShare && (
            <Button
              compact
              variant="text"
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={() => shareLink(`/boxes/claim/${shareCode}`, t('points.boxes.invitation'))}
            />
          )}
          {!prizePoints && (
            <Button
              compact
              variant="tonal"
              icon="gift-open-outline"
              label={t('points.boxes.open')}
              disabled={open.disabled}
              onPress={() => open.send({ params: { id } })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

export function BoxShelf(): ReactNode {
  const { t } = useTranslation();
  const boxes = usePaged('listBoxes');
  const open = useWrite('openBox');
  const toPoints = { label: t('points.boxes.toPoints'), onPress: () => router.navigate('/points') };
  return (
    <Screen title={t('points.boxes.title')} scroll={false}>
      <PagedList
        query={boxes}
        header={
          <>
            <BoxOdds />
            <Note icon="share-variant-outline">
              {t('points.boxes.sharing', { points: SHARE_POINTS, limit: SHARE_REWARDS_PER_DAY })}
            </Note>
          </>
        }
        renderItem={(box) => <BoxCard box={box} open={open} />}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('points.boxes.none')}
            body={t('points.boxes.noneBody')}
            action={toPoints}
          />
        }
      />
      <Sheet
        open={open.pending || open.data !== undefined}
        title={t('points.types.box')}
        onClose={open.reset}
        footer={<Button label={t('common.done')} onPress={open.reset} />}>
        <BoxReveal prize={open.data?.prizePoints} caption={t('points.boxes.opening')} />
      </Sheet>
    </Screen>
  );
}
