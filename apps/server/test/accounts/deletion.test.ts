import { expect, test } from 'vitest';

import { createStage } from '../../src/modules/stages';
import { auditEntries, idempotencyKeys } from '../../src/platform/tables';
import { newIdentity, sharedServer } from '../support';
import { writeToSupport } from '../support/chat';
import { buy, newProduct } from '../support/shop';
import { PLAIN_STAGE } from '../support/stages';

const server = sharedServer();

test('deleting an account and signing up again does not earn an event twice', async () => {
  const event = { title: 'Gift', points: 5000, firstDay: '2026-01-01', lastDay: '2039-12-31' };
  const params = { id: (await server.operator.call('createEvent', { body: event })).id };
  const [first, second] = await Promise.all([server.newAccount(), server.newAccount()]);
  const body = newIdentity();
  await first.call('verifyIdentity', { body });
  await first.call('joinEvent', { params });
  await first.call('deleteAccount');

  await second.call('verifyIdentity', { body });
  expect((await second.refusal('joinEvent', { params })).code).toBe('event_already_joined');
});

test('what operators did for an account keeps none of its details once it is deleted', async () => {
  const { operator, services } = server;
  const member = await server.newMember();
  const order = await buy(member, await newProduct(server));
  const [key, trackingNumber, reply] = ['once', '555544443333', 'It is at your back door'];
  await operator.call('shipOrder', { params: order, body: { trackingNumber } });
  await operator.call('refundOrder', { params: order, body: { reason: 'Broken' }, key });
  await writeToSupport(member, 'Where is it?');
  const [chat] = (await operator.call('listChats')).items;
  await operator.call('answerChat', { params: chat, body: { body: reply }, key });
  const { virtualAccountNo, bankAccount } = member.user;
  const transfer = { virtualAccountNo, amount: 1000, transferredAt: '2026-01-05T10:00:00+09:00' };
  await operator.request('POST', '/sandbox/transfers', transfer);
  const refund = await member.request('POST', '/me/prepaid-credit/refund');
  await operator.call('retryWithdrawal', { params: refund.body, key });

  await member.call('deleteAccount');
  const kept = JSON.stringify([
    await services.db.select().from(auditEntries),
    await services.db.select().from(idempotencyKeys),
  ]);
  for (const detail of [order.address, order.phone, trackingNumber, reply, bankAccount!.number]) {
    expect(kept).not.toContain(detail);
  }
});

test('a request that a deletion has overtaken creates no stage', async () => {
  const { transaction, clock } = server.services;
  const member = await server.newMember();
  await member.call('deleteAccount');
  const overtaken = transaction((tx) => createStage(tx, member.id, PLAIN_STAGE, clock.now()));
  await expect(overtaken).rejects.toMatchObject({ code: 'unauthorized' });
});
