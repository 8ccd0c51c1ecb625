import { hash } from '@node-rs/argon2';

import { isSandbox, Refusal } from '../../platform';
import type { Api } from '../../platform';
import type { Services } from '../module';

import { changeBankAccount, verifyIdentity } from './identity';
import { finishPasswordReset, startPasswordReset } from './passwordReset';
import { confirmPassword, signIn } from './passwords';
import { termsPage } from './terms';
import { beginSignIn, changingAccess, endSignIns, refreshTokens, signOut } from './tokens';
import { createUser, updateUser } from './users';

export function registerAccountRoutes(api: Api, services: Services): void {
  const { db, clock, settings } = services;

  api.handle('getService', async () => ({
    now: clock.now(),
    clockRuns: clock.runsByItself(),
    sandbox: isSandbox(settings),
    supportPhone: settings.SUPPORT_PHONE ?? null,
  }));

  api.handle('getTerms', async ({ query }) => termsPage(query.lang));

  api.handle('signUp', async ({ body: { email, phone, nickname, password }, commit }) => {
    const details = { email, phone, nickname, passwordHash: await hash(password) };
    return commit(async (tx) => {
      const user = await createUser(tx, { ...details, createdAt: clock.now() });
      return { ...(await beginSignIn(tx, user.id)), user };
    });
  });

  api.handle('signIn', ({ body }) => signIn(services, body, body.password));
  api.handle('refreshTokens', ({ body }) => refreshTokens(services, body.refreshToken));
  api.handle('signOut', ({ body }) => signOut(services, body.refreshToken));

  api.handle('startPasswordReset', async ({ body }) => ({
    resetId: await startPasswordReset(services, body),
  }));
  api.handle('finishPasswordReset', ({ body }) => finishPasswordReset(services, body));

  api.handle('verifyIdentity', async ({ caller, body }) => {
    if (caller.verified) throw new Refusal('already_verified');
    return verifyIdentity(services, caller.id, body);
  });

  api.handle('changeNickname', ({ caller, body }) => updateUser(db, caller.id, body));

  api.handle('changeBankAccount', async ({ caller, body }) => {
    const user = await confirmPassword(db, caller.id, body.password);
    return changeBankAccount(services, user, body.bankAccount);
  });

  api.handle('changePassword', async ({ caller, body }) => {
    await confirmPassword(db, caller.id, body.currentPassword);
    const passwordHash = await hash(body.password);
    await changingAccess(services, caller.id, async (tx) => {
      await updateUser(tx, caller.id, { passwordHash });
      await endSignIns(tx, caller.id, caller.signInId);
    });
  });
}
