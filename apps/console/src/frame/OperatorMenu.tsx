import { MINUTE_MS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Button, TextField, useDates, useRead, useWrite } from '../kit';
import { currentTokens, keepTokens } from '../services/session';

export function OperatorMenu(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { data: service } = useRead('getService', {}, { refetchInterval: MINUTE_MS });
  const revoke = useWrite('signOut', { refreshes: [] });

  function signOut(): void {
    const tokens = currentTokens();
    if (tokens) revoke.send({ body: { refreshToken: tokens.refreshToken } });
    keepTokens(null);
  }

  return (
    <>
      {service?.sandbox && (
        <a href="#/sandbox">{t('frame.sandboxDate', { date: dates.fullDay(service.now) })}</a>
      )}
      <Action
        route="changePassword"
        variant="text"
        label={t('frame.changePassword')}
        done={t('frame.passwordChanged')}>
        <TextField
          name="currentPassword"
          type="password"
          autoComplete="current-password"
          label={t('frame.currentPassword')}
        />
        <TextField
          name="password"
          type="password"
          autoComplete="new-password"
          label={t('frame.newPassword')}
        />
      </Action>
      <Button variant="text" label={t('frame.signOut')} onClick={signOut} />
    </>
  );
}
