import { screen } from '@testing-library/react-native';

import { HomePage } from '@/features/home/components/HomePage';
import { useMidnightRefresh } from '@/features/home/hooks/useMidnightRefresh';
import { Inbox } from '@/features/inbox/components/Inbox';

import { member, pass, press, renderScreen, service } from './support';
import { home, page } from './support/money';

const saving = {
  ...home,
  nextDeposit: { dueOn: '2027-02-05', outstanding: 103_000, stageIds: ['trip'] },
  stages: [{ id: 'trip', name: 'Spring trip', status: 'running' }],
};

test('the countdown runs by the server’s clock, and prepaid credit lowers what to send', async () => {
  const app = await renderScreen(<HomePage />, {
    answers: {
      getHome: { ...saving, prepaidCredit: 20_000 },
      getService: { ...service, clockRuns: true },
    },
  });
  expect(await screen.findByText('₩83,000')).toBeTruthy();
  expect(screen.getByText(/^4d 13:59:5\d left/)).toBeTruthy();
  await pass(15_000);
  expect(screen.getByText(/^4d 13:59:4\d left/)).toBeTruthy();

  await press(/Next deposit/);
  expect(app.path()).toBe('/stages/trip/mine');
});

test('an unverified account is offered the identity check in place of an account', async () => {
  const unverified = { verified: false, virtualAccountNo: null };
  const app = await renderScreen(<HomePage />, {
    answers: { getHome: { ...home, ...unverified }, getMe: { ...member, ...unverified } },
  });
  await screen.findByText('Verify your identity first');
  expect(screen.queryByText('My virtual account')).toBeNull();
  await press('Verify identity');
  expect(app.path()).toBe('/identity');
});

test('a screen left open over midnight offers the new day’s check-in', async () => {
  function Awake() {
    useMidnightRefresh();
    return <HomePage />;
  }
  const { answers } = await renderScreen(<Awake />, {
    answers: { getHome: { ...home, checkedIn: true } },
  });
  await screen.findByText('Checked in today');
  Object.assign(answers, {
    getHome: home,
    getService: { ...service, now: '2027-02-01T15:00:30Z' },
  });
  await pass(61_000);
  expect(await screen.findByText('Check in for 10 points')).toBeTruthy();
});

test('the inbox marks what it shows as read, and a notice opens what it is about', async () => {
  const notice = { stageId: 'trip', stageName: 'Spring trip', amount: 300_000, at: service.now };
  const app = await renderScreen(<Inbox />, {
    language: 'ko',
    answers: {
      listNotices: page(
        { ...notice, id: 8, kind: 'payout_held', read: false },
        { ...notice, id: 5, kind: 'stage_started', read: true }
      ),
      readNotices: null,
    },
  });
  expect(await screen.findAllByText('새 알림')).toHaveLength(1);
  await press(/목돈 지급이 보류됐어요/);
  expect(app.calls('readNotices')).toMatchObject([{ body: { upTo: 8 } }]);
  expect(app.path()).toBe('/arrears');
});
