import { ATTENDANCE_POINTS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useWrite } from '@/hooks';
import { toast } from '@/services/toast';

export function CheckIn({ checkedIn }: { checkedIn: boolean }): ReactNode {
  const { t } = useTranslation();
  const checkIn = useWrite('checkIn', {
    onSuccess: ({ earned, boxGranted }) => {
      const news = boxGranted ? 'earnedWithBox' : 'earned';
      if (earned > 0) toast.success(t(`points.attendance.${news}`, { points: earned }));
    },
  });
  return (
    <Button
      variant="tonal"
      icon={checkedIn ? 'check-circle' : 'calendar-check-outline'}
      label={t(`points.attendance.${checkedIn ? 'checkedIn' : 'checkIn'}`, {
        points: ATTENDANCE_POINTS,
      })}
      disabled={checkedIn}
      write={checkIn}
      onPress={() => checkIn.send()}
    />
  );
}
