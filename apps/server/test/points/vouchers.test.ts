import { randomUUID } from 'node:crypto';

import { isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { payForVoucher } from '../../src/modules/points/redemptions';
import { sandboxVouchers } from '../../src/sandbox/vouchers/tables';
import { sharedServer } from '../support';
import { givePoints, pointsOf } from '../support/points';

const server = sharedServer({ now: '2027-01-11 10:00' });
const coffee = { name: 'Coffee', pointCost: 4500, supplierItem: 'coffee' };

async function shopper() {
  const member = await server.newMember();
  await givePoints(server, member, 5000);
  const { id } = await server.operator.call('createVoucher', { body: coffee });
  return { member, params: { id } };
}

const liveAtSupplier = () =>
  server.services.db.$count(sandboxVouchers, isNotNull(sandboxVouchers.code));

test('redeeming spends the points once and keeps the code', async () => {
  const { member, params } = await shopper();
  const key = randomUUID();
  const [first, twin] = await Promise.all(
    [1, 2].map(() => member.call('redeemVoucher', { params, key }))
  );
  expect(first.code).toMatch(/^\d{4}-\d{4}-\d{4}$/);
  expect(twin).toEqual(first);
  expect((await member.call('listMyVouchers')).items).toEqual([first]);
  expect((await member.refusal('redeemVoucher', { params })).code).toBe('insufficient_points');
  expect(await pointsOf(member)).toBe(500);
});

test.each(['refuse', 'down', 'lost_reply'])(
  'when the supplier fails (%s), the points come back',
  async (fault) => {
    const { member, params } = await shopper();
    const before = await liveAtSupplier();
    const key = randomUUID();
    await server.setFault('vouchers', fault);
    expect((await member.refusal('redeemVoucher', { params, key })).code).toBe(
      'voucher_not_issued'
    );
    expect(await pointsOf(member)).toBe(5000);
    expect((await member.call('listMyVouchers')).items).toEqual([]);

    await server.setFault('vouchers', 'none');
    await server.jobs.runDue();
    expect(await liveAtSupplier()).toBe(before);
    await member.call('redeemVoucher', { params, key });
    expect(await pointsOf(member)).toBe(500);
  }
);

test('points taken just before a crash come back', async () => {
  const { member, params } = await shopper();
  const { transaction, clock } = server.services;
  await transaction((tx) =>
    payForVoucher(tx, { userId: member.id, voucherId: params.id, at: clock.now() })
  );
  expect(await pointsOf(member)).toBe(500);
  await server.moveClock('2027-01-11 10:03');
  expect(await pointsOf(member)).toBe(5000);
});

test('a changed or withdrawn voucher costs nothing', async () => {
  const { member, params } = await shopper();
  const asShown = { params, body: { shownPointCost: 4500 } };
  await server.operator.call('changeVoucher', { params, body: { ...coffee, pointCost: 4900 } });
  expect((await member.refusal('redeemVoucher', asShown)).code).toBe('voucher_cost_changed');
  await server.operator.call('changeVoucher', { params, body: { ...coffee, offered: false } });
  expect((await member.refusal('redeemVoucher', asShown)).status).toBe(404);
  expect(await pointsOf(member)).toBe(5000);

  const first = await member.call('listVouchers', { query: { limit: 2 } });
  const rest = await member.call('listVouchers', { query: { cursor: first.nextCursor! } });
  const all = (await server.operator.call('listAllVouchers')).items.map(({ id }) => id);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
    all.filter((id) => id !== params.id)
  );
});
