import { MINUTE_MS, wonText } from '@group-savings/core';
import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDates, useRead } from '@/hooks';
import { canNotify, onNotificationTap, scheduleOnly } from '@/services/localNotifications';
import { usePreferences } from '@/stores/preferences';

import { reminderPlan } from '../reminderPlan';

/** How far the phone's clock is ahead of the business clock, to the minute. */
function useDriftMs(): number | undefined {
  const { data, dataUpdatedAt } = useRead('getService');
  return data && Math.round((dataUpdatedAt - Date.parse(data.now)) / MINUTE_MS) * MINUTE_MS;
}

/** Keeps the phone's scheduled notifications in step with the member's deposits. */
export function useReminders(): void {
  const { t } = useTranslation();
  const dates = useDates();
  const driftMs = useDriftMs();
  const enabled = usePreferences(({ reminders }) => reminders) && canNotify;
  const schedule = useRead('listMyDeposits', { query: {} }, { enabled }).data?.items;
  const credit = useRead('getMe', {}, { enabled }).data?.prepaidCredit;

  useEffect(() => {
    if (!enabled) return void scheduleOnly([]);
    // Until the schedule is known, what was planned before stays.
    if (!schedule || credit === undefined || driftMs === undefined) return;

    const apply = (): Promise<void> => {
      const plan = reminderPlan(schedule, credit, new Date(Date.now() - driftMs));
      return scheduleOnly(
        plan.map(({ atMs, kind, stageId, stageName, amount, dueOn }) => ({
          date: atMs + driftMs,
          title: stageName,
          // Not the inbox's words: a closed app cannot know that the money has been sent since.
          body: t(`inbox.onPhone.${kind}`, { amount: wonText(amount), day: dates.day(dueOn) }),
          path: `/stages/${stageId}/mine`,
        }))
      );
    };
    void apply();
    // Permission may have changed in the phone's settings meanwhile.
    return focusManager.subscribe((focused) => focused && apply());
  }, [enabled, schedule, credit, driftMs, dates, t]);

  useEffect(() => onNotificationTap((path) => router.push(path)), []);
}
