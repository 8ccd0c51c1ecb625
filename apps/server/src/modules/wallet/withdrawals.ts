import { and, eq, sql } from 'drizzle-orm';

import { accountOf, house, post } from '../../ledger';
import type { Posting } from '../../ledger';
import { sendWithdrawal } from '../../partners/bank';
import { found, onlyRow, Refusal } from '../../platform';
import type { Queries, Tx } from '../../platform';
import { lockCaller, lockMembers } from '../accounts';
import { announceChange, settle, standingOf } from '../deposits';
import { creditRefunds } from '../deposits/tables';
import { notify } from '../inbox';
import type { Services } from '../module';
import { releasePayouts } from '../payouts';

import { spendFromWallet } from './spend';
import { withdrawals } from './tables';

type WithdrawalRow = typeof withdrawals.$inferSelect;

const WITHDRAWALS_PER_SWEEP = 50;

const isPending = eq(withdrawals.status, 'pending');

/** Records the withdrawal, and gives the posting that reserves its money. */
async function record(
  tx: Tx,
  details: typeof withdrawals.$inferInsert
): Promise<Posting & { refId: string }> {
  const { id, memberId, source, amount, createdAt } = onlyRow(
    await tx.insert(withdrawals).values(details).returning()
  );
  const accounts = { from: accountOf(memberId, source), to: accountOf(memberId, 'withdrawing') };
  return { ...accounts, amount, reason: 'withdraw', refId: id, at: createdAt };
}

export async function reserveFromWallet(
  tx: Tx,
  memberId: string,
  amount: number,
  createdAt: Date
): Promise<string> {
  const { bankAccount } = await lockCaller(tx, memberId);
  const reserve = await record(tx, { memberId, source: 'wallet', amount, bankAccount, createdAt });
  await spendFromWallet(tx, memberId, reserve);
  return reserve.refId;
}

export async function reserveFromCredit(
  tx: Tx,
  memberId: string,
  wanted: number | undefined,
  createdAt: Date
): Promise<string> {
  const { bankAccount } = await lockCaller(tx, memberId);
  // Just after midnight, the daily run may not yet have taken what a newly opened deposit needs.
  await settle(tx, [memberId], createdAt);
  const { prepaidCredit, refundableCredit } = await standingOf(tx, memberId, createdAt);
  const amount = wanted ?? (refundableCredit || prepaidCredit);
  if (amount > prepaidCredit || amount === 0) throw new Refusal('insufficient_balance');
  if (amount > refundableCredit) throw new Refusal('credit_unconfirmed');

  const reserve = await record(tx, { memberId, source: 'prepaid', amount, bankAccount, createdAt });
  await tx.insert(creditRefunds).values({ id: reserve.refId, memberId, amount, madeAt: createdAt });
  await settle(tx, [memberId], createdAt, [reserve]);
  return reserve.refId;
}

/** Acts on the bank's final answer, once, however many callers heard it. */
async function conclude(
  tx: Tx,
  { id, memberId, source, amount }: WithdrawalRow,
  status: 'paid' | 'returned',
  at: Date
): Promise<void> {
  await lockMembers(tx, [memberId]);
  const concluded = await tx
    .update(withdrawals)
    .set({ status, settledAt: at })
    .where(and(eq(withdrawals.id, id), isPending))
    .returning();
  if (concluded.length === 0) return;

  const kind = `${source === 'wallet' ? 'withdrawal' : 'refund'}_${status}` as const;
  await notify(tx, [{ userId: memberId, kind, ref: id, amount, at }]);
  const from = accountOf(memberId, 'withdrawing');
  const to = status === 'paid' ? house('bank') : accountOf(memberId, source);
  const posting = { from, to, amount, reason: 'withdraw', refId: id, at };
  if (to.kind !== 'prepaid') {
    await post(tx, [posting]);
    return announceChange(tx, [memberId]);
  }
  await tx.update(creditRefunds).set({ amount: 0 }).where(eq(creditRefunds.id, id));
  await settle(tx, [memberId], at, [posting]);
  await releasePayouts(tx, [memberId], at);
}

export async function readWithdrawal(queries: Queries, id: string): Promise<WithdrawalRow> {
  return found(await queries.select().from(withdrawals).where(eq(withdrawals.id, id)));
}

/** Sending and asking again are one call, since the bank pays each id at most once. */
export async function pursueWithdrawal(services: Services, id: string): Promise<WithdrawalRow> {
  const { db, partner, transaction, clock } = services;
  const withdrawal = await readWithdrawal(db, id);
  if (withdrawal.status !== 'pending') return withdrawal;

  const request = { id, amount: withdrawal.amount, bankAccount: withdrawal.bankAccount! };
  const { status = 'pending' } = (await partner.attempt(sendWithdrawal, request)) ?? {};
  if (status === 'pending') {
    const unansweredTries = sql`${withdrawals.unansweredTries} + 1`;
    await db.update(withdrawals).set({ unansweredTries }).where(eq(withdrawals.id, id));
  } else {
    const outcome = status === 'paid' ? 'paid' : 'returned';
    await transaction((tx) => conclude(tx, withdrawal, outcome, clock.now()));
  }
  return readWithdrawal(db, id);
}

/** The least tried go first, so that those the bank is slow with cannot crowd out the rest. */
export async function pursueWithdrawals(services: Services): Promise<void> {
  const waiting = await services.db
    .select({ id: withdrawals.id })
    .from(withdrawals)
    .where(isPending)
    .orderBy(withdrawals.unansweredTries, withdrawals.serial)
    .limit(WITHDRAWALS_PER_SWEEP);
  await Promise.all(waiting.map(({ id }) => pursueWithdrawal(services, id)));
}
