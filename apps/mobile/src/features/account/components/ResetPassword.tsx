import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, isRefusal, Note, Refusal, Screen, Text, TextField } from '@/components';
import { useShapeForm, useWrite } from '@/hooks';

import { enter } from '../actions';
import { BLANK_IDENTITY, resetCodeForm, resetProofForm } from '../shapes';

import { BankAccountFields, ContactField, PasswordField, PersonFields } from './fields';

function EnterCode({ resetId, onRestart }: { resetId: string; onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(resetCodeForm, { code: '', password: '' });
  const finish = useWrite('finishPasswordReset', {
    onSuccess: enter,
    onError: isRefusal,
    done: t('account.reset.done'),
    form,
    refreshes: [],
  });
  const submit = form.handleSubmit((typed) => finish.send({ body: { resetId, ...typed } }));

  return (
    <Screen
      title={t('account.reset.title')}
      unsaved
      footer={
        <>
          <Refusal error={finish.error} />
          <Button label={t('account.reset.finish')} write={finish} onPress={submit} />
        </>
      }>
      <Note icon="bank-outline" title={t('account.reset.sentTitle')}>
        {t('account.reset.sent')}
      </Note>
      <TextField
        control={form.control}
        name="code"
        label={t('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormProvider {...form}>
        <PasswordField fresh label="newPassword" onSubmit={submit} />
      </FormProvider>
      <Button compact variant="text" label={t('account.reset.again')} onPress={onRestart} />
    </Screen>
  );
}

export function ResetPassword(): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(resetProofForm, { contact: '', ...BLANK_IDENTITY });
  const start = useWrite('startPasswordReset', { form, refreshes: [] });
  const submit = form.handleSubmit(({ contact, ...identity }) =>
    start.send({ body: { ...contact, ...identity } })
  );

  if (start.data) return <EnterCode resetId={start.data.resetId} onRestart={start.reset} />;
  return (
    <Screen
      title={t('account.reset.title')}
      unsaved={form.formState.isDirty}
      footer={<Button label={t('account.reset.send')} write={start} onPress={submit} />}>
      <Text tone="subtle">{t('account.reset.intro')}</Text>
      <FormProvider {...form}>
        <ContactField next="name" />
        <PersonFields />
        <BankAccountFields />
      </FormProvider>
    </Screen>
  );
}
