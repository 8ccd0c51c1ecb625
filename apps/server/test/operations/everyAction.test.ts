import { beforeAll, expect, it } from 'vitest';

import { allRoutes } from '../../src/platform/http/handler';
import { koreaTime, PASSWORD, sharedServer } from '../support';
import { writeToSupport } from '../support/chat';
import { canvas } from '../support/community';
import { depositsOf, memberWithWallet, sendTransfer } from '../support/money';
import { buy } from '../support/shop';
import { PLAIN_STAGE } from '../support/stages';

const server = sharedServer();

const actions = Object.entries(allRoutes)
  .filter(
    ([, route]) => route.access === 'operator' && (route.method !== 'GET' || 'produces' in route)
  )
  .map(([name]) => name);

const doneAt = {};

async function act(name, params = {}, fields = {}) {
  const sent = { ...fields, reason: `Needed to ${name}` };
  const part = allRoutes[name].method === 'GET' ? 'query' : 'body';
  const answer = await server.operator.call(name, { params, [part]: sent });
  doneAt[name] = server.services.clock.now().toISOString();
  return answer;
}

async function runStages(member) {
  const propose = () =>
    member.call('createStage', { body: { ...PLAIN_STAGE, creatorPosition: 3 } });
  await act('rejectStage', await propose());
  const stage = await act('fillStage', await act('approveStage', await propose()));
  await act('setExposureLimit', {}, { limit: 50_000_000 });
  await act('moveClock', {}, { now: koreaTime('2027-02-07 10:00') });
  const [deposit] = await depositsOf(member, stage);
  await sendTransfer(server, member, (await act('waiveInterest', deposit)).outstanding);
  await act('confirmDeposit', deposit);
}

async function runBank() {
  const member = await memberWithWallet(server);
  const stray = { virtualAccountNo: '1234', amount: 500 };
  await act('reverseTransfer', await act('sendTransfer', {}, stray));
  for (const name of ['assignTransfer', 'returnTransfer']) {
    await server.operator.call('sendTransfer', { body: stray });
    await act(name, (await server.operator.call('listTransfers')).items[0], {
      memberId: member.id,
    });
  }
  await act('setPartnerFault', {}, { partner: 'bank', fault: 'down' });
  await act('retryWithdrawal', await member.call('withdraw', { body: { amount: 1000 } }));
  await act('addHoliday', {}, { day: '2027-11-11' });
  await act('removeHoliday', { day: '2027-11-11' });
  await act('finalizeHolidays', {}, { year: 2028 });
}

async function runShop(member) {
  const deals = { title: 'Deals', date: '2027-06-01' };
  await act(
    'deleteCollection',
    await act('updateCollection', await act('createCollection', {}, deals), deals)
  );
  const product = await act('createProduct', {}, { name: 'Mug', price: 9000, stock: 5 });
  await act('updateProduct', product, { price: 8000 });

  await server.setFault('cards', 'late');
  const order = await buy(member, product);
  await act('approveGatewayCharge', (await server.operator.call('listGatewayCharges')).items[0]);
  await act('shipOrder', order, { trackingNumber: '6012' });
  await act('deliverOrder', order);
  await server.setFault('cards', 'down');
  await act('refundOrder', order);
  await server.setFault('cards', 'none');
  await act('retryRefund', (await server.operator.call('listStuckRefunds')).items[0]);

  const voucher = { name: 'Coffee', pointCost: 4500, supplierItem: 'coffee' };
  await act('changeVoucher', await act('createVoucher', {}, voucher), voucher);
  const event = { title: 'June', points: 50, firstDay: '2027-06-01', lastDay: '2027-06-30' };
  await act('changeEvent', await act('createEvent', {}, event), event);
}

async function runCommunity(member) {
  await act(
    'uploadOperatorPicture',
    {},
    { base64: (await canvas().png().toBuffer()).toString('base64') }
  );
  const text = { title: 'Saving', bodyHtml: '<p>Start early.</p>' };
  await act('reviseArticle', await act('publishArticle', {}, text), text);
  const post = await member.call('createPost', { body: text });
  await act('hidePost', post);
  await act('restorePost', post);

  const faq = {
    topic: 'stages',
    question: { en: 'Why?', ko: '왜요?' },
    answer: { en: 'To save.', ko: '모으려고요.' },
  };
  await act('removeFaqEntry', await act('reviseFaqEntry', await act('addFaqEntry', {}, faq), faq));
  await writeToSupport(member, 'Hello');
  const [chat] = (await server.operator.call('listChats')).items;
  await act('answerChat', chat, { body: 'How can we help?', clientId: 'first' });
}

beforeAll(async () => {
  const member = await server.newMember();
  await runShop(member);
  await runCommunity(member);
  await runStages(member);
  await runBank();
  await act('suspendMember', member.user);
  await act('restoreMember', member.user);
  await act(
    'addOperator',
    {},
    { email: 'second@example.com', nickname: 'Second', password: PASSWORD }
  );
  await act('exportLedger', {}, { firstDay: '2027-01-01', lastDay: '2027-01-31' });
});

it.each(actions)('%s is recorded once, with who, when and why', async (action) => {
  const { items } = await server.operator.call('listAuditEntries', { query: { action } });
  expect(items.filter(({ reason }) => reason)).toMatchObject([
    { action, operatorId: server.operator.id, at: doneAt[action], reason: `Needed to ${action}` },
  ]);
});
