import { dueTime, monthOf } from '@group-savings/core';

import { member } from './server';

export const page = (...items) => ({ items, nextCursor: null });

export const deposit = (round, dueOn, changes = {}) => ({
  id: `deposit-${round}`,
  stageId: 'trip',
  stageName: 'Spring trip',
  round,
  month: monthOf(dueOn),
  dueAt: dueTime(dueOn).toISOString(),
  amount: 100_000,
  fee: 0,
  lateInterest: 0,
  interestWorking: [],
  waivedInterest: 0,
  paid: 0,
  outstanding: 100_000,
  status: 'due',
  receivedAt: null,
  confirmsAt: null,
  confirmedAt: null,
  coveredAt: null,
  coveredAmount: 0,
  ...changes,
});

/** 60,000 came a day late, and the rest has been owed for two. */
export const overdue = deposit(1, '2027-03-05', {
  status: 'overdue',
  paid: 60_000,
  lateInterest: 70,
  outstanding: 40_070,
  interestWorking: [
    { amount: 60_000, days: 1 },
    { amount: 40_000, days: 2 },
  ],
});

export const wallet = {
  balance: 300_000,
  available: 300_000,
  arrears: 0,
  repaymentPending: 0,
  heldPayouts: 0,
  withdrawing: 0,
  prepaidCredit: 0,
  refundableCredit: 0,
  pointsToday: 60,
  pointsEarned: 120,
};

export const home = {
  ...member,
  heldPayouts: 0,
  nextDeposit: null,
  thisMonth: { total: 0, paid: 0 },
  unreadNotices: 0,
  checkedIn: false,
  stages: [],
  latestNotices: [],
  deals: [],
};
