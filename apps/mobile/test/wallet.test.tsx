import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ArrearsOverview } from '@/features/assurance/components/ArrearsOverview';
import { AssuranceGuide } from '@/features/assurance/components/AssuranceGuide';
import { WalletOverview } from '@/features/wallet/components/WalletOverview';
import { refreshReads } from '@/services/cache';

import { fill, member, press, refusal, renderScreen, service } from './support';
import { overdue, page, wallet } from './support/money';

const payout = { id: '1', type: 'payout', amount: 300_000, balanceAfter: 300_000, at: service.now };

const openWallet = (answers = {}) =>
  renderScreen(<WalletOverview />, {
    answers: { getWallet: wallet, listWalletHistory: page(payout), ...answers },
  });

async function withdraw(typed) {
  await press('Withdraw');
  await fill('Amount', typed);
  await press('Send to my bank');
}

test('offline, the wallet keeps its history and points but cannot withdraw', async () => {
  await openWallet();
  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeEnabled();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  expect(screen.getByText('Balance ₩300,000')).toBeTruthy();
  expect(screen.getByText('+60P')).toBeTruthy();
});

test('more than arrears leave free is never sent to the server', async () => {
  const app = await openWallet({ getWallet: { ...wallet, available: 259_930, arrears: 40_070 } });
  await withdraw('259,931');
  expect(await screen.findByText('Enter ₩259,930 or less.')).toBeTruthy();
  expect(app.calls('withdraw')).toEqual([]);
});

test('a refusal keeps what was typed', async () => {
  await openWallet({ withdraw: refusal('insufficient_balance') });
  await withdraw('1000');
  expect(await screen.findByText('The balance is too low for this.')).toBeTruthy();
  expect(screen.getByDisplayValue('1,000')).toBeTruthy();
});

test('a withdrawal with an unknown outcome follows the bank’s later answer', async () => {
  const made = { id: 'w', amount: 50_000, status: 'pending', bankAccount: member.bankAccount };
  const app = await openWallet({ withdraw: made, listMyWithdrawals: page(made) });
  await withdraw('₩50000');
  expect(await screen.findByText('Waiting for the bank')).toBeTruthy();
  expect(app.calls('withdraw')).toMatchObject([{ body: { amount: 50_000 } }]);

  app.answers.listMyWithdrawals = page({ ...made, status: 'returned' });
  await act(() => refreshReads());
  expect(await screen.findByText('The bank refused it')).toBeTruthy();
});

test('a wallet smaller than the arrears offers all that it has', async () => {
  const getArrears = {
    arrears: 40_070,
    payoff: [
      { day: '2027-03-07', amount: 40_070 },
      { day: '2027-03-08', amount: 40_090 },
    ],
    deposits: [overdue],
    repaymentPending: 0,
    walletBalance: 25_000,
    heldPayouts: [],
    covers: [],
  };
  const app = await renderScreen(<ArrearsOverview />, {
    answers: { getArrears, repayArrears: { repaid: 25_000, arrears: 15_070 } },
  });
  expect(await screen.findByText('₩40,090')).toBeTruthy();
  expect(screen.queryByText('Repay from my held payout')).toBeNull();
  await press('Repay from my wallet');
  await press('Repay');
  expect(app.calls('repayArrears')).toMatchObject([{ body: { source: 'wallet', amount: 25_000 } }]);
});

test('the assurance page works its examples out from the rules', async () => {
  await renderScreen(<AssuranceGuide />);
  expect(await screen.findByText(/On ₩1,000,000 that is ₩10,000/)).toBeTruthy();
  expect(screen.getByText(/On ₩100,000 that is ₩50 /)).toBeTruthy();
});
