import { describe, expect, test } from 'vitest';

import { koreaTime, sharedServer } from '../support';
import { depositsOf, postNotice, reverseTransfer, sendTransfer } from '../support/money';

import { expectSoundBooks, firstDeposit, firstPayoutHeld, iso, marchStage } from './scenes';

describe('a notice', () => {
  const server = sharedServer();
  const creditOf = async (member) => (await member.call('getMe')).prepaidCredit;
  const noticeFor = ({ id, user }) => ({
    kind: 'transfer',
    transferId: id,
    virtualAccountNo: user.virtualAccountNo.replace(/\d{4}/g, '$&-'),
    amount: 5000,
    transferredAt: koreaTime('2027-01-11 09:00'),
  });

  test('counts once for each transfer id', async () => {
    const member = await server.newMember();
    await sendTransfer(server, member, 5000, { transferId: 'one' });
    await sendTransfer(server, member, 5000, { transferId: 'one' });
    await sendTransfer(server, member, 9000, { transferId: 'one' });
    await sendTransfer(server, member, 5000, { transferId: 'two' });
    expect(await creditOf(member)).toBe(10_000);

    await reverseTransfer(server, { transferId: 'one' });
    await reverseTransfer(server, { transferId: 'one' });
    await sendTransfer(server, member, 5000, { transferId: 'one' });
    expect(await creditOf(member)).toBe(5000);
    await expect(reverseTransfer(server, { transferId: 'three' })).rejects.toThrow('404');
  });

  test('changes nothing when it is badly signed or malformed', async () => {
    const member = await server.newMember();
    const notice = noticeFor(member);
    expect((await postNotice(server, notice, 'another secret')).status).toBe(401);
    expect((await server.visitor.request('POST', '/webhooks/bank', notice)).status).toBe(401);
    expect((await postNotice(server, { ...notice, amount: -5000 })).status).toBe(400);
    expect(await creditOf(member)).toBe(0);
    expect((await postNotice(server, notice)).status).toBe(204);
    expect(await creditOf(member)).toBe(5000);
  });

  test('pays nothing when its reversal came first', async () => {
    const member = await server.newMember();
    await postNotice(server, { ...noticeFor(member), kind: 'reversal' });
    expect((await postNotice(server, noticeFor(member))).status).toBe(204);
    expect(await creditOf(member)).toBe(0);
  });
});

test('a timely transfer notified six days late costs nothing', async () => {
  const { server, first } = await firstPayoutHeld();
  await server.moveClock('2027-03-11 23:40');
  await sendTransfer(server, first, 103_000, { at: '2027-03-05 23:40' });

  expect(await firstDeposit(first)).toMatchObject({
    status: 'confirmed',
    lateInterest: 0,
    receivedAt: iso('2027-03-05 23:40'),
  });
  expect(await first.call('getMe')).toMatchObject({ arrears: 0, walletBalance: 300_000 });
  await expectSoundBooks(server, { fundBalance: 9000 });
});

test('what was paid again before a late notice is left over, interest too', async () => {
  const { server, first } = await firstPayoutHeld();
  await sendTransfer(server, first, 103_250);
  await sendTransfer(server, first, 103_000, { at: '2027-03-05 23:40' });

  expect(await depositsOf(first)).toMatchObject([
    { status: 'confirmed', lateInterest: 0 },
    { status: 'pending' },
    { paid: 0 },
  ]);
  expect(await first.call('getMe')).toMatchObject({ prepaidCredit: 3250, walletBalance: 300_000 });
  await expectSoundBooks(server, { fundBalance: 9000 });
});

test('a reversed transfer is owed again, and covered if the payout has gone', async () => {
  const { server, first, second, third } = await marchStage();
  await sendTransfer(server, first, 103_000);
  await reverseTransfer(server, await sendTransfer(server, second, 103_000));
  expect(await firstDeposit(second)).toMatchObject({ status: 'due', outstanding: 103_000 });
  await sendTransfer(server, second, 103_000);

  const transfer = await sendTransfer(server, third, 103_000);
  await server.moveClock('2027-03-11 10:00');
  await reverseTransfer(server, transfer);
  expect(await firstDeposit(third)).toMatchObject({
    status: 'covered',
    coveredAmount: 100_000,
    outstanding: 103_300,
  });
  expect((await first.call('getMe')).walletBalance).toBe(300_000);
  await expectSoundBooks(server, { fundBalance: -94_000, fundCovering: 100_000 });
});

test('reversed money that was already refunded becomes arrears', async () => {
  const { server } = await marchStage();
  const member = await server.newMember();
  const transfer = await sendTransfer(server, member, 50_000);
  await server.moveClock('2027-02-15 10:00');
  await member.call('refundPrepaidCredit', { body: { amount: 30_000 } });
  await reverseTransfer(server, transfer);

  expect(await member.call('getMe')).toMatchObject({ arrears: 30_000, prepaidCredit: 0 });
  expect((await member.refusal('deleteAccount')).details).toEqual({ obstacles: ['arrears'] });
  await expectSoundBooks(server, { fundBalance: -30_000, fundCovering: 30_000 });

  await sendTransfer(server, member, 30_000);
  expect(await member.call('getArrears')).toMatchObject({ arrears: 0, repaymentPending: 30_000 });
  await server.moveClock('2027-02-16');
  await member.call('deleteAccount');
  await expectSoundBooks(server, { fundBalance: 0 });
  const query = { memberId: member.id };
  const kept = await server.operator.call('listTransfers', { query });
  expect(kept.items).toMatchObject([{ virtualAccountNo: null }, { virtualAccountNo: null }]);
  const sent = await server.operator.call('listWithdrawals', { query });
  expect(sent.items).toMatchObject([{ amount: 30_000, bankAccount: null }]);
});
