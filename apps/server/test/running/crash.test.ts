import { addDays, dailyWalletPoints, koreanDay } from '@group-savings/core';
import { expect, test } from 'vitest';

import { sceneAt } from '../support';
import type { Scene } from '../support';
import { memberWithWallet, sendTransfer } from '../support/money';
import { givePoints, pointsOf } from '../support/points';

import { DATABASES, newInstallation, startProcess } from './processes';

const KILLS = 20;
const PRICE = 100;
const STOCK = 1000;
const AMOUNT = 1000;

/** A series of writes, each safe to send again, and how many of them the server holds. */
interface Series {
  write(number: number): Promise<unknown>;
  count(): Promise<number>;
}

async function prepareSeries(scene: Scene) {
  const { operator } = scene;
  const spender = await memberWithWallet(scene, 3_000_000);
  const saver = await memberWithWallet(scene, 3_000_000);
  const [payer, shopper] = await scene.newMembers(2);
  await givePoints(scene, shopper, PRICE * STOCK);
  const { id } = await operator.call('createProduct', {
    body: { name: 'Pencil', price: PRICE, stock: STOCK, memberOnly: false },
  });
  const order = {
    items: [{ productId: id, qty: 1 }],
    pointsUsed: PRICE,
    address: 'Sejong-daero 1',
  };
  const firstDay = koreanDay(new Date((await operator.call('getService')).now));
  const firstPoints = await pointsOf(saver);

  const series: Record<string, Series> = {
    transfers: {
      write: (number) => sendTransfer(scene, payer, AMOUNT, { transferId: `transfer-${number}` }),
      count: async () => (await payer.call('getMe')).prepaidCredit / AMOUNT,
    },
    withdrawals: {
      write: (number) => spender.call('withdraw', { body: { amount: AMOUNT }, key: `${number}` }),
      count: async () => (3_000_000 - (await spender.call('getMe')).walletBalance) / AMOUNT,
    },
    orders: {
      write: (number) => shopper.call('placeOrder', { body: order, key: `${number}` }),
      async count() {
        const { stock } = await shopper.call('getProduct', { params: { id } });
        expect(await pointsOf(shopper)).toBe(stock * PRICE);
        return STOCK - stock;
      },
    },
    dailyRuns: {
      write: (number) => scene.moveClock(addDays(firstDay, number)),
      count: async () => ((await pointsOf(saver)) - firstPoints) / dailyWalletPoints(3_000_000),
    },
  };
  return { series, clients: [operator, spender, saver, payer, shopper] };
}

test.each(DATABASES)(
  `${KILLS} kills during writes on %s lose and double nothing`,
  { timeout: 900_000 },
  async (database) => {
    const env = await newInstallation(database);
    let server = await startProcess(env);
    const scene = await sceneAt(server.url);
    const { series, clients } = await prepareSeries(scene);
    const writers = Object.entries(series).map(([name, one]) => ({ name, ...one, done: 0 }));

    for (let kill = 1; kill <= KILLS; kill++) {
      let answersLeft = kill;
      async function writeUntilKilled(writer: (typeof writers)[number]) {
        try {
          for (;;) {
            await writer.write(writer.done + 1);
            writer.done += 1;
            answersLeft -= 1;
            if (answersLeft === 0) await server.stop('SIGKILL');
          }
        } catch (error) {
          const connectionLost = error instanceof TypeError && answersLeft <= 0;
          if (!connectionLost) throw error;
        }
      }
      await Promise.all(writers.map(writeUntilKilled));

      server = await startProcess(env);
      for (const client of clients) client.url = server.url;
      for (const writer of writers) {
        const when = `${writer.name} after kill ${kill}`;
        // The write that got no answer may or may not have been made. Sent again, it is made once.
        expect(await writer.count(), when).toBeOneOf([writer.done, writer.done + 1]);
        await writer.write((writer.done += 1));
        expect(await writer.count(), when).toBe(writer.done);
      }
      expect((await scene.operator.request('GET', '/admin/books')).body.balanced).toBe(true);
    }
  }
);
