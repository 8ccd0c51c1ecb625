import type { SignedIn } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { call, Card, RouteForm, TextField, toast } from '../kit';
import { keepTokens } from '../services/session';

export function SignIn(): ReactNode {
  const { t } = useTranslation();

  async function admit({ user, ...tokens }: SignedIn): Promise<void> {
    if (user.operator) return keepTokens(tokens);
    toast.error(t('frame.notOperator'));
    await call('signOut', { body: { refreshToken: tokens.refreshToken } });
  }

  return (
    <main className="narrow">
      <h1>{t('frame.signIn')}</h1>
      <p className="subtle">{t('frame.signInHint')}</p>
      <Card>
        <RouteForm route="signIn" submitLabel={t('frame.signIn')} done="" onDone={admit}>
          <TextField
            name="email"
            inputMode="email"
            autoComplete="username"
            label={t('frame.email')}
          />
          <TextField
            name="password"
            type="password"
            autoComplete="current-password"
            label={t('frame.password')}
          />
        </RouteForm>
      </Card>
    </main>
  );
}
