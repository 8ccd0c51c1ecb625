import { randomUUID } from 'node:crypto';

import type { SignedIn } from '@group-savings/core';

import { Client } from './client';

export const PASSWORD = 'a password for tests';
export const OPERATOR = { email: 'operator@example.com', password: PASSWORD };

function actor(url: string, { accessToken, refreshToken, user }: SignedIn) {
  return Object.assign(new Client(url, accessToken), { id: user.id, user, refreshToken });
}

export type Actor = ReturnType<typeof actor>;

export async function signIn(
  url: string,
  body: { email?: string; phone?: string; password: string }
) {
  return actor(url, await new Client(url).call('signIn', { body }));
}

/** Signed up, but not verified. */
export async function newAccount(url: string, nickname = 'Saver') {
  const email = `${randomUUID()}@example.com`;
  const body = { email, password: PASSWORD, nickname, acceptTerms: true };
  return actor(url, await new Client(url).call('signUp', { body }));
}

export function newIdentity() {
  return {
    name: `Holder ${randomUUID().slice(0, 8)}`,
    birthDate: '1990-03-05',
    bankAccount: { bank: '088', number: '110123456789' },
  };
}

export async function newMember(url: string, nickname?: string) {
  const member = await newAccount(url, nickname);
  member.user = await member.call('verifyIdentity', { body: newIdentity() });
  return member;
}

/** `2027-03-05`, `2027-03-05 23:40` or `2027-03-05 23:59:59` in Korea, as an ISO instant. */
export function koreaTime(text: string) {
  const [day, time = '00:00'] = text.split(' ');
  return `${day}T${time.padEnd(8, ':00')}+09:00`;
}

/** The people and controls of a sandbox server at this address. */
export async function sceneAt(url: string) {
  const operator = await signIn(url, OPERATOR);
  return {
    url,
    operator,
    visitor: new Client(url),
    newAccount: (nickname?: string) => newAccount(url, nickname),
    newMember: (nickname?: string) => newMember(url, nickname),
    newMembers: (count: number) =>
      Promise.all(
        Array.from({ length: count }, (_, index) => newMember(url, `Saver ${index + 1}`))
      ),
    moveClock: (time: string) => operator.call('moveClock', { body: { now: koreaTime(time) } }),
    setFault: (partner, fault) => operator.call('setPartnerFault', { body: { partner, fault } }),
  };
}

export type Scene = Awaited<ReturnType<typeof sceneAt>>;
