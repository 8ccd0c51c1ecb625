import { sum } from '@group-savings/core';

import { BANK_NOTICE_PATH } from '../../src/partners/bank';
import { sign } from '../../src/platform';

import { koreaTime } from './actors';
import type { Actor, Scene } from './actors';
import type { TestServer } from './server';
import { runningStage } from './stages';

/** `at` is the bank's time for it, in Korea: `2027-03-05 23:40`. */
export function sendTransfer(
  { operator }: Scene,
  { user }: Actor,
  amount: number,
  { at, transferId }: { at?: string; transferId?: string } = {}
) {
  const transferredAt = at && koreaTime(at);
  const body = { virtualAccountNo: user.virtualAccountNo!, amount, transferId, transferredAt };
  return operator.call('sendTransfer', { body });
}

export function reverseTransfer({ operator }: Scene, { transferId }: { transferId: string }) {
  return operator.call('reverseTransfer', { params: { transferId } });
}

/** Posts to the webhook directly, signed as the bank would unless another secret is given. */
export function postNotice({ visitor, services }: TestServer, notice: object, secret?: string) {
  const key = secret ?? services.partner['address'].webhookSecret;
  const headers = { 'x-partner-signature': sign(key, JSON.stringify(notice)) };
  return visitor.request('POST', BANK_NOTICE_PATH, notice, headers);
}

export async function depositsOf(member: Actor, stage?: { id: string }) {
  return (await member.call('listMyDeposits', { query: { stageId: stage?.id } })).items;
}

/**
 * A member whose wallet has just received a payout of `amount` (100,000 to 10,000,000, in steps of
 * 10,000). It moves the clock to 10:00 on the payout day. The stage's later months are prepaid.
 */
export async function memberWithWallet(scene: Scene, amount = 1_000_000, member?: Actor) {
  const { stage, members } = await runningStage(scene, { payout: amount, members: [member] });
  for (const saver of members) {
    const schedule = await depositsOf(saver, stage);
    await sendTransfer(scene, saver, sum(schedule.map(({ outstanding }) => outstanding)));
  }
  await scene.moveClock(`${stage.positions[0].payoutDay} 10:00`);
  return members[0];
}
