import { depositTable, payoutDates } from '@group-savings/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { NewStageForm } from '@/features/stages/components/NewStageForm';
import { StageDetail } from '@/features/stages/components/StageDetail';
import { StageFinder } from '@/features/stages/components/StageFinder';

import { fill, member, pass, press, refusal, renderScreen } from './support';

const terms = { months: 10, payout: 1_000_000, startMonth: '2027-03-01', dueDay: 5 };
const positions = depositTable({ ...terms, annualRateBp: 600 }).map((row) => ({
  ...row,
  ...payoutDates(terms, row.index, new Set()),
  ...(row.index === 2
    ? { memberId: 'other', nickname: 'Otter', record: { onTime: 5, total: 6 } }
    : { memberId: null, nickname: null, record: null }),
}));
const stage = {
  ...terms,
  id: 'rainy',
  name: 'Rainy day',
  annualRate: 0.06,
  fee: 10_000,
  status: 'recruiting',
  freePositions: 9,
  lowestDeposit: 97_750,
  positions,
};

const renderDetail = (answers = {}) =>
  renderScreen(<StageDetail id="rainy" suggested={1} />, {
    answers: { getStage: stage, ...answers },
  });

async function agreeAndJoin() {
  await press(/I agree/, 'checkbox');
  await press('Agree and join');
}

test.each([
  ['quick', 1, '₩1,000,000 on 10 March'],
  ['plan', 7, '₩99,250 a month for 10 months'],
  ['returns', 10, '+₩12,500 after the fee'],
])('under %s, a row leads with position %i as “%s”', async (audience, index, lead) => {
  const listStages = {
    items: [{ ...stage, bestPosition: positions[index - 1] }],
    nextCursor: null,
  };
  const app = await renderScreen(<StageFinder />, {
    params: { audience },
    answers: { listStages },
  });
  fireEvent.press(await screen.findByText(lead));
  await pass();
  expect(app.calls('listStages')[0].query).toEqual({ audience });
  expect(app.path()).toBe('/stages/rainy');
});

test('the table of a new stage follows the sliders, and is sent as shown', async () => {
  const app = await renderScreen(<NewStageForm />, { answers: { createStage: stage } });
  expect(screen.getByText('₩102,250')).toBeTruthy();
  await fill('Name', 'Trip');
  fireEvent(screen.getByLabelText('Months'), 'valueChange', 3);
  fireEvent(screen.getByLabelText('Yearly rate'), 'valueChange', 1499.9999);
  expect(await screen.findByText('₩337,500')).toBeTruthy();
  expect(screen.getByText(/it pays 27.5%/)).toBeTruthy();

  await press('Submit for review');
  expect(app.calls('createStage')).toMatchObject([
    {
      body: {
        name: 'Trip',
        months: 3,
        payout: 1_000_000,
        annualRate: 0.15,
        startMonth: '2027-03-01',
      },
    },
  ]);
  expect(app.path()).toBe('/stages/rainy');
});

test('a stage draws its chart, its holders’ records and its expected dates', async () => {
  await renderDetail({ getHolidays: { days: [], provisionalFrom: '2027-01-01' } });
  const chart = await screen.findByLabelText(/from −₩32,500 at position 1 to \+₩12,500/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await pass();
  expect(screen.getByText('Otter · 5 of 6 on time')).toBeTruthy();
  expect(screen.getByText('Payout on 10 March 2027 (expected)')).toBeTruthy();
});

test('the chosen position is joined only with consent', async () => {
  const app = await renderDetail({ joinStage: stage });
  await press(/^Position 8,/, 'radio');
  await press('Join position 8');
  expect(screen.getByText('₩108,750')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Agree and join' })).toBeDisabled();
  await agreeAndJoin();
  expect(app.calls('joinStage')).toMatchObject([{ body: { position: 8, consent: true } }]);
  expect(app.path()).toBe('/stages/rainy/mine');
});

test('a member in arrears is told why, and led to repay', async () => {
  const app = await renderDetail({ joinStage: refusal('in_arrears') });
  await press('Join position 1');
  await agreeAndJoin();
  expect(await screen.findByText(/while in arrears/)).toBeTruthy();
  await press('Repay arrears');
  expect(app.path()).toBe('/arrears');
});

test('Join leads an unverified account to the identity check', async () => {
  const app = await renderDetail({ getMe: { ...member, verified: false } });
  await press('Join position 1');
  expect(app.path()).toBe('/identity');
});

test('Join is disabled offline', async () => {
  await renderDetail();
  const join = await screen.findByRole('button', { name: 'Join position 1' });
  act(() => onlineManager.setOnline(false));
  expect(join).toBeDisabled();
});
