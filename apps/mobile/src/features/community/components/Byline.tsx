import type { Day, PostSummary } from '@group-savings/core';
import { koreanDay } from '@group-savings/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc, Initials, Text } from '@/components';
import { useDates } from '@/hooks';

interface Props extends PropsWithChildren {
  of: Pick<PostSummary, 'nickname' | 'createdAt'>;
  today: Day;
}

/** Who wrote a post or comment, and when. An article has no nickname. */
export function Byline({ of: { nickname, createdAt }, today, children }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const thisYear = koreanDay(createdAt).startsWith(today.slice(0, 4));
  return (
    <View className="flex-row items-center gap-2">
      {nickname === null ? (
        <IconDisc name="lightbulb-on-outline" size={28} />
      ) : (
        <Initials name={nickname} size={28} />
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text bold variant="label" tone={nickname === null ? 'brand' : 'ink'} className="shrink">
          {nickname ?? t('community.kinds.article')}
        </Text>
        <Text variant="caption" tone="subtle">
          {thisYear ? dates.dayAndTime(createdAt) : dates.fullDay(createdAt)}
        </Text>
      </View>
      {children}
    </View>
  );
}
