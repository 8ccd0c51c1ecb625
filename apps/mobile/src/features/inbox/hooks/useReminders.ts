import { koreanDay, wonText } from '@group-savings/core';
import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDates, useNow, useRead } from '@/hooks';
import { canNotify, onNotificationTap, scheduleOnly } from '@/services/localNotifications';
import { usePreferences } from '@/stores/preferences';

import { reminderPlan } from '../reminderPlan';

/** Keeps the phone's scheduled notifications in step with the member's deposits. */
export function useReminders(): void {
  const { t } = useTranslation();
  const dates = useDates();
  const now = useNow();
  const enabled = usePreferences(({ reminders }) => reminders) && canNotify;
  const schedule = useRead('listMyDeposits', { query: {} }, { enabled }).data?.items;
  const me = useRead('getMe', {}, { enabled }).data;
  // Until the schedule is known, what was planned before stays.
  const plan = enabled ? schedule && me && reminderPlan(schedule, me.prepaidCredit, now) : [];

  const apply = useEffectEvent(() => {
    if (!plan) return;
    // The business clock may differ from the phone's.
    const driftMs = Date.now() - now.getTime();
    void scheduleOnly(
      plan.map(({ atMs, kind, stageId, stageName, amount, dueOn }) => ({
        date: atMs + driftMs,
        title: stageName,
        // Worded with care: a closed app cannot know that the money has been sent since.
        body: t(`inbox.onPhone.${kind}`, { amount: wonText(amount), day: dates.day(dueOn) }),
        path: `/stages/${stageId}/mine`,
      }))
    );
  });

  const planned = JSON.stringify([plan, koreanDay(now)]);
  useEffect(() => apply(), [planned, dates]);
  // Permission may have changed in the phone's settings meanwhile.
  useEffect(() => focusManager.subscribe((focused) => focused && apply()), []);
  useEffect(() => onNotificationTap((path) => router.push(path)), []);
}
