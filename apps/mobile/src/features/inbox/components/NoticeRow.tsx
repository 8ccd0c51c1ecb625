import type { Notice, NoticeKind } from '@group-savings/core';
import { wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components';
import { Badge, IconDisc, Text } from '@/components';
import { useDates } from '@/hooks';
import type { Tone } from '@/theme/tones';

const STAGE = '/stages/:id';
const MY_STAGE = '/stages/:id/mine';

const KINDS: Record<NoticeKind, [icon: IconName, tone: Tone, opens: string]> = {
  deposit_due: ['calendar-clock', 'owed', MY_STAGE],
  deposit_overdue: ['clock-alert-outline', 'late', MY_STAGE],
  deposit_confirmed: ['check', 'gain', MY_STAGE],
  deposit_covered: ['shield-alert-outline', 'late', '/arrears'],
  transfer_received: ['bank-transfer-in', 'brand', '/stages/mine'],
  transfer_reversed: ['undo-variant', 'late', '/stages/mine'],
  stage_approved: ['check-decagram-outline', 'brand', STAGE],
  stage_rejected: ['close-circle-outline', 'subtle', STAGE],
  stage_started: ['flag-outline', 'brand', MY_STAGE],
  stage_cancelled: ['calendar-remove-outline', 'subtle', STAGE],
  stage_completed: ['flag-checkered', 'gain', MY_STAGE],
  payout_paid: ['cash-multiple', 'gain', '/wallet'],
  payout_held: ['lock-outline', 'late', '/arrears'],
  payout_set_off: ['scale-balance', 'owed', MY_STAGE],
  withdrawal_paid: ['bank-outline', 'brand', '/wallet'],
  withdrawal_returned: ['undo-variant', 'owed', '/wallet'],
  refund_paid: ['bank-outline', 'brand', '/wallet'],
  refund_returned: ['undo-variant', 'owed', '/wallet'],
};

export function NoticeRow({ notice, fresh }: { notice: Notice; fresh?: boolean }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [icon, tone, opens] = KINDS[notice.kind];
  const facts = { amount: wonText(notice.amount ?? 0), day: notice.day && dates.day(notice.day) };

  return (
    <Pressable
      role="button"
      onPress={() => router.push(opens.replace(':id', notice.stageId ?? ''))}
      className="flex-row gap-3 px-4 py-3 active:bg-well">
      <IconDisc name={icon} tone={tone} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text className="flex-1 font-medium">{t(`inbox.kinds.${notice.kind}.title`, facts)}</Text>
          {fresh && <Badge label={t('inbox.fresh')} />}
        </View>
        <Text variant="label" tone="subtle">
          {t(`inbox.kinds.${notice.kind}.body`, facts)}
        </Text>
        <Text variant="caption" tone="subtle">
          {[dates.shortDay(notice.at), notice.stageName].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Pressable>
  );
}
