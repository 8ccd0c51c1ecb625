import type { SandboxTransfer } from '@group-savings/core';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { rowsOf } from '../../src/platform';
import type { Actor, Client, TestServer } from '../support';

import type { Dice } from './dice';

/** Ends an action that a rule turned down. */
export class Refused extends Error {}

export class World {
  readonly transfers: SandboxTransfer[] = [];

  constructor(
    readonly server: TestServer,
    readonly members: Actor[],
    readonly dice: Dice
  ) {}

  rows<Row = Record<string, never>>(query: string) {
    return rowsOf<Row>(this.server.services.db, sql.raw(query));
  }

  /** One of a query's rows, which must come in an order that does not depend on random ids. */
  async anyOf(query: string) {
    const row = this.dice.pick(await this.rows(query));
    if (!row) throw new Refused('nothing to act on');
    return row;
  }

  /** Mostly a member whose id the query gives, and now and then anyone. */
  async likely(query: string) {
    const ids = (await this.rows(query)).flatMap(Object.values);
    const fitting = this.members.filter(({ id }) => ids.includes(id));
    return this.dice.pick(fitting.length === 0 || this.dice.oneIn(10) ? this.members : fitting);
  }

  /** A call that a rule may refuse. Any other failure fails the run. */
  async attempt(client: Client, ...call: Parameters<Client['send']>) {
    const { status, body } = await client.send(...call);
    if (status === 409) throw new Refused(body.code);
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    return body;
  }

  async transfer(virtualAccountNo: string, amount: number, transferredAt?: string) {
    const body = { virtualAccountNo, amount, transferredAt };
    this.transfers.push(await this.server.operator.call('sendTransfer', { body }));
  }

  /** Some members never pay more than they must, so that debts get the time to grow old. */
  generousAccount() {
    return this.dice.pick(this.members.slice(3)).user.virtualAccountNo!;
  }

  /** Banks repeat and reverse recent transfers far more often than old ones. */
  pastTransfer() {
    const transfer = this.dice.pick(this.transfers.slice(this.dice.oneIn(4) ? 0 : -25));
    if (!transfer) throw new Refused('nothing to act on');
    return transfer;
  }
}

/** How often an action is drawn, and what it does. */
export type Actions = Record<string, [weight: number, act: (world: World) => Promise<unknown>]>;
