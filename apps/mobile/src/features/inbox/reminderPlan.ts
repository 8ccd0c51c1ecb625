import type { Day, Deposit } from '@group-savings/core';
import { addDays, HOUR_MS, koreanDay, REMINDER_DAYS_AHEAD, startOfDay } from '@group-savings/core';

const HOUR_IN_KOREA = 9;
// iOS drops whatever an app schedules beyond 64.
const MOST_SCHEDULED = 60;

export interface PlannedReminder {
  atMs: number;
  kind: 'deposit_due' | 'deposit_overdue';
  stageId: string;
  stageName: string;
  amount: number;
  dueOn: Day;
}

/** The reminders still to come, soonest first, for what prepaid credit will not pay. */
export function reminderPlan(
  schedule: readonly Deposit[],
  prepaidCredit: number,
  now: Date
): PlannedReminder[] {
  let credit = prepaidCredit;
  return schedule
    .flatMap(({ stageId, stageName, outstanding, dueAt }) => {
      const amount = outstanding - credit;
      credit = Math.max(0, -amount);
      if (amount <= 0) return [];
      const dueOn = koreanDay(dueAt);
      return REMINDER_DAYS_AHEAD.map((ahead): PlannedReminder => ({
        atMs: startOfDay(addDays(dueOn, -ahead)).getTime() + HOUR_IN_KOREA * HOUR_MS,
        kind: ahead < 0 ? 'deposit_overdue' : 'deposit_due',
        stageId,
        stageName,
        amount,
        dueOn,
      }));
    })
    .filter(({ atMs }) => atMs > now.getTime())
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MOST_SCHEDULED);
}
