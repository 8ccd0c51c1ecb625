import { koreanDay, unpaidInterestOn, wonText } from '@group-savings/core';
import type { RepaymentSource } from '@group-savings/core';
import { eq } from 'drizzle-orm';

import { Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { lockCaller } from '../accounts';
import { lockDeposit, payAtOnce, readDeposit, settle, standingOf } from '../deposits';
import type { DepositView } from '../deposits';
import { deposits } from '../deposits/tables';
import { heldPayoutsOf, releasePayouts, setOff } from '../payouts';

export async function repayArrears(
  tx: Tx,
  memberId: string,
  { source, amount }: { source: RepaymentSource; amount?: number },
  now: Date
): Promise<{ repaid: number; arrears: number }> {
  await lockCaller(tx, memberId);
  const { arrears, walletBalance, heldPayouts } = await standingOf(tx, memberId, now);
  const means = source === 'wallet' ? walletBalance : heldPayouts;
  const repaid = amount ?? Math.min(arrears, means);
  if (arrears === 0) throw new Refusal('nothing_owed');
  if (repaid > arrears) throw new Refusal('more_than_owed', { arrears: wonText(arrears) });
  if (repaid > means || means === 0) throw new Refusal('insufficient_balance');

  if (source === 'wallet') await payAtOnce(tx, source, [{ memberId, amount: repaid }], now);
  else await setOff(tx, await heldPayoutsOf(tx, [memberId]), new Map([[memberId, repaid]]), now);
  await releasePayouts(tx, [memberId], now);
  return { repaid, arrears: arrears - repaid };
}

export async function waiveInterest(tx: Tx, id: string, now: Date): Promise<DepositView> {
  const deposit = await lockDeposit(tx, id, now);
  const unpaid = unpaidInterestOn(deposit, koreanDay(now));
  if (unpaid === 0) throw new Refusal('no_interest_owed');
  const waivedInterest = deposit.waivedInterest + unpaid;
  await tx.update(deposits).set({ waivedInterest }).where(eq(deposits.id, id));
  await settle(tx, [deposit.memberId], now);
  await releasePayouts(tx, [deposit.memberId], now);
  return readDeposit(tx, id, now);
}
