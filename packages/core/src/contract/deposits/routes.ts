import * as z from 'zod';

import type { RouteTable } from '../route';
import { day, id, idParams, pageOf, pageQuery, positiveAmount, won } from '../shapes';

import {
  arrearsShape,
  depositShape,
  REPAYMENT_SOURCES,
  sandboxTransferShape,
  stageMoneyShape,
  walletShape,
  walletTxnShape,
  withdrawalShape,
} from './shapes';

export const depositRoutes = {
  listMyDeposits: {
    method: 'GET',
    path: '/me/deposits',
    summary: 'The schedule of deposits, earliest due first; all of it unless a limit is given',
    access: 'account',
    query: pageQuery.extend({
      stageId: id.optional(),
      limit: pageQuery.shape.limit.unwrap().optional(),
    }),
    response: pageOf(depositShape),
  },
  getStageMoney: {
    method: 'GET',
    path: '/me/stages/:id/money',
    summary: 'What to send, who has paid and the payout, in a running or completed stage of mine',
    access: 'account',
    params: idParams,
    response: stageMoneyShape,
  },
  getArrears: {
    method: 'GET',
    path: '/me/arrears',
    summary: 'What is owed past its due time, the ways to repay it, and past covers',
    access: 'account',
    response: arrearsShape,
  },
  repayArrears: {
    method: 'POST',
    path: '/me/arrears/repay',
    summary: 'Repay from the wallet or from held payouts; as much as possible without an amount',
    access: 'member',
    idempotent: true,
    body: z.object({ source: z.enum(REPAYMENT_SOURCES), amount: positiveAmount.optional() }),
    response: z.object({ repaid: won, arrears: won }),
  },
  refundPrepaidCredit: {
    method: 'POST',
    path: '/me/prepaid-credit/refund',
    summary: 'Send confirmed prepaid credit to the registered account; all of it without an amount',
    access: 'member',
    idempotent: true,
    body: z.object({ amount: positiveAmount.optional() }),
    response: withdrawalShape,
  },
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'The wallet, prepaid credit and what of each may be taken out',
    access: 'account',
    response: walletShape,
  },
  listWalletHistory: {
    method: 'GET',
    path: '/wallet/history',
    summary: 'Wallet entries, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(walletTxnShape),
  },
  withdraw: {
    method: 'POST',
    path: '/wallet/withdraw',
    summary: 'Send wallet money to the registered account',
    access: 'member',
    idempotent: true,
    body: z.object({ amount: positiveAmount }),
    response: withdrawalShape,
  },
  listMyWithdrawals: {
    method: 'GET',
    path: '/wallet/withdrawals',
    summary: 'Withdrawals and refunds of prepaid credit, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(withdrawalShape),
  },
  getHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'Bank holidays. Dates from `provisionalFrom` on are expected, not final',
    access: 'public',
    response: z.object({ days: z.array(day), provisionalFrom: day }),
  },
  sendTestTransfer: {
    method: 'POST',
    path: '/sandbox/my-transfers',
    summary: "Have the sandbox bank pay into the caller's own virtual account",
    access: 'member',
    idempotent: true,
    body: z.object({ amount: positiveAmount }),
    response: sandboxTransferShape,
  },
} as const satisfies RouteTable;
