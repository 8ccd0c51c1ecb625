import { wonText } from '@group-savings/core';

import { accountOf, balanceOf, post } from '../../ledger';
import type { Posting } from '../../ledger';
import { Refusal } from '../../platform';
import type { Tx } from '../../platform';
import { announceChange, restrictionsAmong } from '../deposits';

/** Takes only the wallet money that exceeds the member's arrears. The caller holds their lock. */
export async function spendFromWallet(
  tx: Tx,
  memberId: string,
  spending: Omit<Posting, 'from'>
): Promise<void> {
  const wallet = accountOf(memberId, 'wallet');
  await post(tx, [{ from: wallet, ...spending }]);
  const kept = (await restrictionsAmong(tx, [memberId], spending.at)).get(memberId);
  const excess = kept ? kept - (await balanceOf(tx, wallet)) : 0;
  if (excess > 0 && spending.amount > 0) {
    const available = wonText(Math.max(0, spending.amount - excess));
    throw new Refusal('kept_for_arrears', { available });
  }
  await announceChange(tx, [memberId]);
}
