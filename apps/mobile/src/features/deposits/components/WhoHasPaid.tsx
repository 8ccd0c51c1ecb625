import type { StageMoney } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconDisc, Section, Text } from '@/components';
import { useDates } from '@/hooks';

import { isReceived } from '../figures';
import { DEPOSIT_LOOK } from '../statusLook';

export function WhoHasPaid({ currentRound, roundsPaidOut, position: mine }: StageMoney): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { round, payoutDay, members } = currentRound;
  const paid = members.filter(isReceived).length;
  const recipient = members.find(({ position }) => position === round);

  return (
    <Section title={t('myStage.round.title')}>
      <Card>
        <View>
          <Text bold>{t('myStage.round.summary', { paid, round, months: members.length })}</Text>
          {roundsPaidOut < round && (
            <Text variant="label" tone="subtle">
              {t(`myStage.round.${round === mine ? 'yourTurn' : 'turn'}`, {
                nickname: recipient?.nickname,
                day: dates.day(payoutDay),
              })}
            </Text>
          )}
        </View>
        <View className="-mx-1 flex-row flex-wrap gap-y-3 pt-2">
          {members.map(({ position, nickname, status }) => {
            const { tone, icon } = DEPOSIT_LOOK[status];
            const words = t(`myStage.status.${status}`);
            return (
              <View
                key={position}
                accessible
                role="img"
                aria-label={t('myStage.round.member', { position, nickname, status: words })}
                className={`min-w-[4.5rem] items-center px-0.5 ${members.length > 3 ? 'w-1/4' : 'w-1/3'}`}>
                <IconDisc name={icon} tone={tone} size={36} />
                <Text
                  bold={position === mine}
                  variant="caption"
                  numberOfLines={1}
                  className="max-w-full pt-1">
                  {position}. {position === mine ? t('myStage.round.you') : nickname}
                </Text>
                <Text variant="caption" tone={tone} className="text-center">
                  {words}
                </Text>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
