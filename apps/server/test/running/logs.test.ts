import { PARTNERS } from '@group-savings/core/operator';
import { expect, test } from 'vitest';

import { ownServer, PASSWORD } from '../support';
import { memberWithWallet, sendTransfer } from '../support/money';
import { GOOD_CARD, newProduct, orderOf } from '../support/shop';

test('no card or account number is logged when partners or the database fail', async () => {
  let log = '';
  const server = await ownServer({
    env: { LOG_LEVEL: 'info' },
    logDestination: { write: (line) => (log += line) },
  });
  const member = await memberWithWallet(server);
  const product = await newProduct(server);
  async function moveMoney() {
    await member.send('placeOrder', { body: orderOf(product), key: crypto.randomUUID() });
    await member.send('withdraw', { body: { amount: 1000 } });
    await sendTransfer(server, member, 1000).catch(() => {});
  }

  for (const fault of ['down', 'lost_reply', 'none']) {
    for (const partner of PARTNERS) await server.setFault(partner, fault);
    await moveMoney();
  }
  const tables = ['card_charges', 'withdrawals', 'transfers'];
  for (const table of tables) {
    await server.services.db.execute(
      `alter table ${table} add constraint broken_${table} check (false) not valid`
    );
  }
  await moveMoney();
  await server.jobs.runDue();

  for (const table of tables) expect(log).toContain(`(broken_${table})`);
  const { bankAccount, virtualAccountNo } = member.user;
  const numbers = [GOOD_CARD.number, bankAccount!.number, virtualAccountNo];
  for (const secret of [...numbers, member.accessToken, PASSWORD]) {
    expect(log).not.toContain(secret);
  }
});
