import { ADULT_AGE, ageOn } from '@group-savings/core';
import type { BankAccount, Identity, User } from '@group-savings/core';

import { issueVirtualAccount, verifyHolder } from '../../partners/bankIdentity';
import { databaseFault, Refusal } from '../../platform';
import type { Answer } from '../../platform';
import type { Services } from '../module';

import { countAttempt, refuseIfExhausted } from './attempts';
import { changingAccess } from './tokens';
import { lockCaller, updateUser } from './users';
import type { UserRow } from './users';

async function personKeyOf(
  { db, partner }: Services,
  userId: string,
  identity: Identity
): Promise<string> {
  // Limited, or an account could be used to try out other people's details at the bank.
  const attempts = `identity ${userId}`;
  await refuseIfExhausted(db, attempts);
  const { personKey } = await partner.ask(verifyHolder, identity);
  if (personKey) return personKey;
  await countAttempt(db, attempts);
  throw new Refusal('identity_failed');
}

export async function verifyIdentity(
  services: Services,
  userId: string,
  identity: Identity
): Promise<Answer<User>> {
  if (ageOn(services.clock.today(), identity.birthDate) < ADULT_AGE) throw new Refusal('under_age');
  const personKey = await personKeyOf(services, userId, identity);
  const virtualAccount = await services.partner.ask(issueVirtualAccount, {
    customerId: userId,
    holder: identity.name,
  });
  return changingAccess(services, userId, async (tx) => {
    if ((await lockCaller(tx, userId)).verified) throw new Refusal('already_verified');
    return updateUser(tx, userId, {
      ...identity,
      personKey,
      verified: true,
      virtualAccountNo: virtualAccount.number,
      virtualAccountBank: virtualAccount.bank,
    });
  }).catch((error: unknown) => {
    const taken = databaseFault(error).constraint === 'users_person';
    throw taken ? new Refusal('identity_taken') : error;
  });
}

export async function changeBankAccount(
  services: Services,
  { id, name, birthDate, personKey }: UserRow,
  bankAccount: BankAccount
): Promise<Answer<User>> {
  if (!name || !birthDate) throw new Refusal('not_verified');
  const holder = await personKeyOf(services, id, { name, birthDate, bankAccount });
  if (holder !== personKey) throw new Refusal('identity_failed');
  return updateUser(services.db, id, { bankAccount });
}
