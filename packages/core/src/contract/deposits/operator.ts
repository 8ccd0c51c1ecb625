import * as z from 'zod';

import { DEPOSIT_STATUSES } from '../../rules/deposits';
import type { RouteTable } from '../route';
import {
  day,
  id,
  idParams,
  operatorReason,
  pageOf,
  pageQuery,
  positiveAmount,
  typedDay,
} from '../shapes';

import {
  arrearsBandShape,
  bankTime,
  bankTransferId,
  booksShape,
  debtorShape,
  memberDepositShape,
  memberWithdrawalShape,
  TRANSFER_STATUSES,
  transferShape,
  virtualAccountInput,
} from './operatorShapes';
import { sandboxTransferShape, WITHDRAWAL_STATUSES, withdrawalShape } from './shapes';

export * from './operatorShapes';

const reasonBody = z.object({ reason: operatorReason });
const memberQuery = pageQuery.extend({ memberId: id.optional() });

export const depositOperatorRoutes = {
  getBooks: {
    method: 'GET',
    path: '/admin/books',
    summary: 'Whether the books balance and agree with the bank, and the assurance fund',
    access: 'operator',
    response: booksShape,
  },
  listTransfers: {
    method: 'GET',
    path: '/admin/transfers',
    summary: 'Bank transfers, latest notice first',
    access: 'operator',
    query: memberQuery.extend({ status: z.enum(TRANSFER_STATUSES).optional() }),
    response: pageOf(transferShape),
  },
  assignTransfer: {
    method: 'POST',
    path: '/admin/transfers/:id/assign',
    summary: "Give an unmatched transfer to a member, as of the bank's time for it",
    access: 'operator',
    idempotent: true,
    params: idParams,
    body: reasonBody.extend({ memberId: id }),
    response: transferShape,
  },
  returnTransfer: {
    method: 'POST',
    path: '/admin/transfers/:id/return',
    summary: 'Send an unmatched transfer back; it is unmatched again if the bank refuses',
    access: 'operator',
    idempotent: true,
    params: idParams,
    body: reasonBody,
    response: transferShape,
  },
  listDeposits: {
    method: 'GET',
    path: '/admin/deposits',
    summary: 'Deposits, earliest due first',
    access: 'operator',
    query: memberQuery.extend({
      status: z.enum(DEPOSIT_STATUSES).optional(),
      stageId: id.optional(),
    }),
    response: pageOf(memberDepositShape),
  },
  confirmDeposit: {
    method: 'POST',
    path: '/admin/deposits/:id/confirm',
    summary: 'Confirm a pending deposit now, by confirming the transfers that paid it',
    access: 'operator',
    idempotent: true,
    params: idParams,
    body: reasonBody,
    response: memberDepositShape,
  },
  waiveInterest: {
    method: 'POST',
    path: '/admin/deposits/:id/waive-interest',
    summary: "Waive a deposit's unpaid late interest up to today",
    access: 'operator',
    idempotent: true,
    params: idParams,
    body: reasonBody,
    response: memberDepositShape,
  },
  listDebtors: {
    method: 'GET',
    path: '/admin/arrears',
    summary: 'Members in arrears, oldest debt first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(debtorShape),
  },
  getArrearsByAge: {
    method: 'GET',
    path: '/admin/arrears/by-age',
    summary: 'All arrears, in bands of days late',
    access: 'operator',
    response: z.object({ bands: z.array(arrearsBandShape) }),
  },
  listWithdrawals: {
    method: 'GET',
    path: '/admin/withdrawals',
    summary: 'Withdrawals and refunds of prepaid credit, newest first',
    access: 'operator',
    query: memberQuery.extend({ status: z.enum(WITHDRAWAL_STATUSES).optional() }),
    response: pageOf(memberWithdrawalShape),
  },
  retryWithdrawal: {
    method: 'POST',
    path: '/admin/withdrawals/:id/retry',
    summary: 'Ask the bank about a pending withdrawal now',
    access: 'operator',
    idempotent: true,
    params: idParams,
    response: withdrawalShape,
  },
  addHoliday: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a bank holiday and move the coming confirmations and payouts that it affects',
    access: 'operator',
    body: reasonBody.extend({ day: typedDay }),
  },
  removeHoliday: {
    method: 'POST',
    path: '/admin/holidays/:day/remove',
    summary: 'Remove a bank holiday and move the coming confirmations and payouts back',
    access: 'operator',
    params: z.object({ day }),
    body: reasonBody,
  },
  finalizeHolidays: {
    method: 'POST',
    path: '/admin/holidays/finalize',
    summary: 'Declare the holidays final up to the end of a year',
    access: 'operator',
    body: reasonBody.extend({ year: z.int('invalid').min(2000, 'invalid').max(2200, 'invalid') }),
  },
  sendTransfer: {
    method: 'POST',
    path: '/sandbox/transfers',
    summary: 'Have the sandbox bank take a transfer and send its signed notice',
    access: 'operator',
    idempotent: true,
    body: z.object({
      virtualAccountNo: virtualAccountInput,
      amount: positiveAmount,
      transferId: bankTransferId.optional(),
      transferredAt: bankTime.optional(),
    }),
    response: sandboxTransferShape,
  },
  reverseTransfer: {
    method: 'POST',
    path: '/sandbox/transfers/:transferId/reverse',
    summary: 'Have the sandbox bank reverse a transfer and send its signed notice',
    access: 'operator',
    idempotent: true,
    params: z.object({ transferId: bankTransferId }),
    response: sandboxTransferShape,
  },
} as const satisfies RouteTable;
