import { addMonths, dayInMonth, HOUR_MS, koreanDay } from '@group-savings/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ReminderSetting } from '@/features/inbox/components/ReminderSetting';
import { useReminders } from '@/features/inbox/hooks/useReminders';
import { reminderPlan } from '@/features/inbox/reminderPlan';
import { refreshReads } from '@/services/cache';
import { endSession } from '@/stores/session';

import { pass, renderScreen, service, unreachable } from './support';
import { deposit, page } from './support/money';

// Only the native side is replaced, so the library still checks what it is given.
const mockPhone = { scheduled: [], granted: false, answer: true, asked: 0, tap: null };

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (_id, content, trigger) =>
    mockPhone.scheduled.push({ ...content, ...trigger }),
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ granted: mockPhone.granted, canAskAgain: true }),
  requestPermissionsAsync: async () => {
    mockPhone.asked += 1;
    return { granted: (mockPhone.granted = mockPhone.answer) };
  },
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => mockPhone.tap,
  clearLastNotificationResponse: () => (mockPhone.tap = null),
}));

beforeEach(() => {
  Object.assign(mockPhone, { scheduled: [], granted: false, answer: true, asked: 0, tap: null });
});

const february = deposit(1, '2027-02-05');

function Reminding() {
  useReminders();
  return <ReminderSetting />;
}

async function start(listMyDeposits = page(february)) {
  const app = await renderScreen(<Reminding />, { answers: { listMyDeposits } });
  await pass();
  return app;
}

async function returnToApp() {
  act(() => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await pass();
}

test('an unpaid deposit is recalled four times at 09:00 in Korea, until it is paid', async () => {
  const app = await start();
  const hoursAway = ({ timestamp }) => Math.round((timestamp - Date.now()) / HOUR_MS);
  expect(mockPhone.scheduled.map(hoursAway)).toEqual([23, 71, 95, 119]);
  expect(mockPhone.scheduled[0]).toMatchObject({
    title: 'Spring trip',
    body: 'Send ₩100,000 by 23:30 on 5 February. Ignore this if you have sent it.',
    data: { path: '/stages/trip/mine' },
  });
  expect(mockPhone.scheduled[3].body).toMatch(/^₩100,000 was due on 5 February/);

  app.answers.listMyDeposits = page({ ...february, outstanding: 0 });
  await act(() => refreshReads());
  await pass();
  expect(mockPhone.scheduled).toEqual([]);
});

test('nobody is asked for permission before there is something to recall', async () => {
  await start(page());
  expect(mockPhone.asked).toBe(0);
});

test('a refusal leaves reminders in the app, until the phone’s settings allow them', async () => {
  mockPhone.answer = false;
  await start();
  await returnToApp();
  expect(screen.getByText(/reminders appear in the app alone/)).toBeTruthy();
  expect(mockPhone).toMatchObject({ scheduled: [], asked: 1 });

  mockPhone.granted = true;
  await returnToApp();
  expect(mockPhone.scheduled).toHaveLength(4);
  expect(screen.queryByText(/reminders appear in the app alone/)).toBeNull();
});

test('the switch takes reminders away and brings them back, and signing out wipes them', async () => {
  await start();
  for (const [on, count] of [
    [false, 0],
    [true, 4],
  ]) {
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', on);
    await pass();
    expect(mockPhone.scheduled).toHaveLength(count);
  }
  await act(endSession);
  expect(mockPhone.scheduled).toEqual([]);
});

test('starting without the server keeps what was scheduled', async () => {
  mockPhone.scheduled = [{ title: 'From the last launch' }];
  await start(unreachable);
  expect(mockPhone.scheduled).toHaveLength(1);
});

test('the reminder that launched the app opens its stage, once', async () => {
  mockPhone.tap = {
    notification: { request: { content: { data: { path: '/stages/trip/mine' } } } },
  };
  const app = await start();
  expect(app.path()).toBe('/stages/trip/mine');
  expect(mockPhone.tap).toBeNull();
});

test('the plan leaves out what credit pays, and keeps the soonest that a phone can hold', () => {
  const schedule = Array.from({ length: 24 }, (_, month) =>
    deposit(month + 1, dayInMonth(addMonths('2027-02-01', month), 5))
  );
  const plan = reminderPlan(schedule, 130_000, new Date(service.now));
  expect(plan).toHaveLength(60);
  expect(koreanDay(new Date(plan[0].atMs))).toBe('2027-03-02');
  expect([plan[0].amount, plan[4].amount]).toEqual([70_000, 100_000]);
});
