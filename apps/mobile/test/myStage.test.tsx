import { screen } from '@testing-library/react-native';

import { MyStage } from '@/features/deposits/components/MyStage';
import { MyStages } from '@/features/deposits/components/MyStages';

import { member, pass, press, renderScreen, service } from './support';
import { deposit, overdue, page, wallet } from './support/money';

const myPosition = {
  index: 2,
  memberId: member.id,
  monthlyDeposit: 100_000,
  payoutDay: '2027-04-08',
  payoutStatus: 'scheduled',
};
const getStage = {
  id: 'trip',
  name: 'Spring trip',
  months: 3,
  payout: 300_000,
  fee: 3000,
  startMonth: '2027-03-01',
  dueDay: 5,
  status: 'running',
  positions: [myPosition],
};
const getStageMoney = {
  position: 2,
  deposits: [overdue, deposit(2, '2027-04-05'), deposit(3, '2027-05-05')],
  toSend: { amount: 40_070, forOthers: 0, fromCredit: 0, dueAt: overdue.dueAt, overdue: true },
  currentRound: {
    round: 1,
    payoutDay: '2027-03-10',
    members: ['pending', 'overdue', 'confirmed'].map((status, place) => ({
      position: place + 1,
      nickname: `Saver ${place + 1}`,
      status,
    })),
  },
  roundsPaidOut: 0,
  payout: { amount: 300_000, day: '2027-04-08', status: 'scheduled', holdReason: 'arrears' },
  arrears: 40_070,
};

const openMyStage = (answers = {}) =>
  renderScreen(<MyStage id="trip" />, {
    answers: { getStage, getStageMoney, getWallet: wallet, ...answers },
  });

test('an overdue deposit shows its working, and the test transfer offers exactly what is owed', async () => {
  const app = await openMyStage({ sendTestTransfer: {} });
  expect(
    await screen.findByText('₩60,000 × 0.05% × 1 day + ₩40,000 × 0.05% × 2 days, rounded down')
  ).toBeTruthy();
  expect(screen.getByText('Shinhan Bank · Holder: Test Member')).toBeTruthy();
  expect(screen.getByText('2 of 3 have paid for month 1')).toBeTruthy();
  expect(screen.getByText(/will be held unless your arrears of ₩40,070/)).toBeTruthy();

  await press('Send a test transfer');
  await press('Send');
  expect(app.calls('sendTestTransfer')).toMatchObject([{ body: { amount: 40_070 } }]);
});

test('with a real bank there is no test transfer', async () => {
  await openMyStage({ getService: { ...service, sandbox: false } });
  await screen.findByText('Copy account number');
  expect(screen.queryByText('Send a test transfer')).toBeNull();
});

test('a payout day in a year whose holidays may change is only expected', async () => {
  await openMyStage({ getHolidays: { days: [], provisionalFrom: '2027-01-01' } });
  expect(await screen.findByText(/^Expected on 8 April 2027/)).toBeTruthy();
});

test('a stage that is still recruiting asks for no money', async () => {
  await openMyStage({ getStage: { ...getStage, status: 'recruiting', freePositions: 1 } });
  expect(await screen.findByText('Waiting for 1 more member')).toBeTruthy();
  expect(screen.getByText('₩103,000')).toBeTruthy();
  expect(screen.queryByText('Copy account number')).toBeNull();
});

test('someone without a position is taken to the stage’s table', async () => {
  const app = await openMyStage({ getStage: { ...getStage, positions: [] } });
  await pass();
  expect(app.path()).toBe('/stages/trip');
});

test('My stages shows what is overdue, and sets past stages apart', async () => {
  const cancelled = { ...getStage, id: 'old', name: 'Old', status: 'cancelled', myPosition };
  const app = await renderScreen(<MyStages />, {
    answers: {
      listMyStages: page({ ...getStage, myPosition }, cancelled),
      listMyDeposits: page(...getStageMoney.deposits),
    },
  });
  expect(await screen.findByText('Overdue since 5 March')).toBeTruthy();
  expect(screen.getByText('₩40,070')).toBeTruthy();
  expect(screen.getByText('Past stages')).toBeTruthy();
  await press(/Cancelled/);
  expect(app.path()).toBe('/stages/old');
});
