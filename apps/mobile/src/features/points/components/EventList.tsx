import { groupDigits, koreanDay } from '@group-savings/core';
import type { OfferedEvent } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountBadge,
  Badge,
  Button,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '@/components';
import { useDates, usePaged, useToday, useVerifyFirst, useWrite } from '@/hooks';

function Entry({ id, title, points, startsAt, joined }: OfferedEvent): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const asMember = useVerifyFirst();
  const join = useWrite('joinEvent', {
    done: t('points.attendance.earned', { points: groupDigits(points) }),
  });

  if (joined || today < koreanDay(startsAt)) {
    const label = joined
      ? t('points.events.joined')
      : t('points.events.opens', { day: dates.day(startsAt) });
    return (
      <View className="flex-row">
        <Badge tone={joined ? 'gain' : 'subtle'} label={label} />
      </View>
    );
  }
  return (
    <Button
      variant="tonal"
      label={t('points.events.join')}
      accessibilityLabel={t('points.events.joinNamed', { title })}
      write={join}
      onPress={() => asMember(() => join.send({ params: { id } }))}
    />
  );
}

export function EventList(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const events = usePaged('listEvents');
  return (
    <Screen title={t('points.events.title')} subtitle={t('points.events.subtitle')} scroll={false}>
      <PagedList
        query={events}
        renderItem={(event) => (
          <Card flush>
            <ListRow
              title={event.title}
              subtitle={t('points.events.until', { day: dates.fullDay(event.endsAt) })}
              right={<AmountBadge signed points value={event.points} />}
            />
            <View className="gap-3 px-4 pb-4">
              {event.description ? <Text variant="label">{event.description}</Text> : null}
              <Entry key={event.id} {...event} />
            </View>
          </Card>
        )}
        empty={
          <EmptyState
            icon="party-popper"
            title={t('points.events.none')}
            body={t('points.events.noneBody')}
          />
        }
      />
    </Screen>
  );
}
