import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  accountOf,
  balanceOf,
  balancesBeforeSql,
  booksBalance,
  foldHouseChanges,
  historyOf,
  house,
  houseBalance,
  post,
} from '../../src/ledger';
import { rowsOf } from '../../src/platform';
import { hasPostgres, sharedServer } from '../support';

const noon = new Date('2027-01-11T12:00:00+09:00');
const move = (from, to, amount, at = noon) => ({ from, to, amount, reason: 'payout', at });
const newWallet = () => accountOf(randomUUID(), 'wallet');

describe('the ledger', () => {
  const server = sharedServer();

  test('a batch leaves the balances that its postings would leave one by one', async () => {
    const { db } = server.services;
    const step = fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 4 }), fc.nat(5000));
    const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
      const owner = randomUUID();
      const owned = [
        newWallet(),
        newWallet(),
        accountOf(owner, 'pot'),
        accountOf(owner, 'prepaid'),
      ];
      const accounts = [...owned, house('fund')];
      const trails = accounts.map(() => [0]);
      const postings = steps.map(([from, offset, wanted]) => {
        const to = (from + offset) % accounts.length;
        const amount = accounts[from].owner ? Math.min(wanted, trails[from][0]) : wanted;
        if (amount > 0) trails[from].unshift(trails[from][0] - amount);
        if (amount > 0) trails[to].unshift(trails[to][0] + amount);
        return move(accounts[from], accounts[to], amount);
      });
      await post(db, postings);
      for (const [index, account] of owned.entries()) {
        const { items } = await historyOf(db, account, { limit: 100 });
        expect([...items.map((entry) => entry.balanceAfter), 0]).toEqual(trails[index]);
        expect(await balanceOf(db, account)).toBe(trails[index][0]);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 30 });
    expect(await booksBalance(db)).toBe(true);
  });

  test('an overdraft anywhere in a batch refuses all of it', async () => {
    const { db } = server.services;
    const wallet = newWallet();
    const batch = [
      move(house('bank'), wallet, 100),
      move(wallet, house('bank'), 101),
      move(house('bank'), wallet, 100),
    ];
    await expect(post(db, batch)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await balanceOf(db, wallet)).toBe(0);
    const spending = move(accountOf(wallet.owner, 'points'), house('points_spent'), 1);
    await expect(post(db, [spending])).rejects.toMatchObject({ code: 'insufficient_points' });
  });

  test.each([
    ['a fraction', house('bank'), 0.5],
    ['a negative amount', house('bank'), -1],
    ['points as won', house('points_issued'), 1],
  ])('%s cannot be posted', async (_, from, amount) => {
    await expect(post(server.services.db, [move(from, newWallet(), amount)])).rejects.toThrow();
  });

  test.each([
    [['NULL']],
    [['NULL', 'a,b', '{c}', ' 여행 ', '', null]],
    [['"quoted"', 'back\\slash', 'two\nlines', null]],
  ])('references %j and the millisecond are kept as given', async (refIds) => {
    const { db } = server.services;
    const [wallet, at] = [newWallet(), new Date('2027-01-11T23:59:59.999+09:00')];
    await post(
      db,
      refIds.map((refId) => ({ ...move(house('bank'), wallet, 1, at), refId }))
    );
    const { items } = await historyOf(db, wallet, { limit: 10 });
    expect(items.toReversed()).toMatchObject(refIds.map((refId) => ({ refId, at })));
  });

  test('history pages newest first, and an earlier balance can be read back', async () => {
    const { db } = server.services;
    const wallet = newWallet();
    const midnight = new Date('2027-01-12T00:00:00+09:00');
    await post(db, [move(house('bank'), wallet, 700)]);
    await post(db, [move(house('bank'), wallet, 50, midnight)]);
    await post(db, [move(wallet, house('bank'), 200, midnight)]);

    const first = await historyOf(db, wallet, { limit: 2 });
    const second = await historyOf(db, wallet, { limit: 2, cursor: first.nextCursor! });
    expect(first.items.map((entry) => entry.delta)).toEqual([-200, 50]);
    expect(second).toMatchObject({ items: [{ delta: 700, at: noon }], nextCursor: null });

    const earlier = sql`select balance from ${balancesBeforeSql('wallet', midnight)} account
      where owner = ${wallet.owner}`;
    expect(await rowsOf(db, earlier)).toEqual([{ balance: 700 }]);
  });

  test('folding a house account keeps its balance', async () => {
    const { db } = server.services;
    for (let count = 0; count < 110; count += 1) {
      await post(db, [move(house('card_gateway'), house('shop_sales'), 3)]);
    }
    await foldHouseChanges(db);
    const rows = sql`select change from ledger_house_changes where kind = 'shop_sales'`;
    expect(await rowsOf(db, rows)).toEqual([{ change: 330 }]);
    expect(await houseBalance(db, 'card_gateway')).toBe(-330);
  });

  test('entries cannot be changed, and a tampered balance unbalances the books', async () => {
    const { db } = server.services;
    const wallet = newWallet();
    await post(db, [move(house('bank'), wallet, 10)]);
    await expect(db.execute(sql`update ledger_postings set amount = 1`)).rejects.toThrow();
    await expect(db.execute(sql`delete from ledger_postings`)).rejects.toThrow();
    expect(await booksBalance(db)).toBe(true);
    await db.execute(sql`update ledger_accounts set balance = 11 where owner = ${wallet.owner}`);
    expect(await booksBalance(db)).toBe(false);
  });
});

describe.runIf(hasPostgres)('the ledger under contention', () => {
  const server = sharedServer({ postgres: true });

  test('postings in opposite directions neither deadlock nor lose a won', async () => {
    const { db } = server.services;
    const [one, other] = [newWallet(), newWallet()];
    await post(db, [move(house('bank'), one, 1000), move(house('bank'), other, 1000)]);
    const crossing = Array.from({ length: 200 }, (_, index) =>
      post(db, [index % 2 ? move(one, other, 3) : move(other, one, 1)])
    );
    await Promise.all(crossing);
    expect([await balanceOf(db, one), await balanceOf(db, other)]).toEqual([800, 1200]);
    expect(await booksBalance(db)).toBe(true);
  });
});
