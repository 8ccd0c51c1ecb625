import type { Me } from '@group-savings/core';
import { routes } from '@group-savings/core';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fact, isRefusal, Refusal, Text } from '@/components';
import {
  BankAccountFields,
  NicknameField,
  PasswordField,
} from '@/features/account/components/fields';
import { BLANK_IDENTITY } from '@/features/account/shapes';
import type { WriteState } from '@/hooks';
import { useDates, useShapeForm, useWrite } from '@/hooks';
import type { ApiFailure } from '@/services/failure';

import { contactText } from '../contactText';

interface Props {
  onSaved: () => void;
}

interface SavedFormProps<Typed extends FieldValues, Body> extends PropsWithChildren {
  form: UseFormReturn<Typed, unknown, Body>;
  save: WriteState & { error: ApiFailure | null; send: (input: { body: NoInfer<Body> }) => void };
}

function SavedForm<Typed extends FieldValues, Body>({
  form,
  save,
  children,
}: SavedFormProps<Typed, Body>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      {children}
      <Refusal error={save.error} />
      <Button
        label={t('common.save')}
        write={save}
        onPress={form.handleSubmit((body) => save.send({ body }))}
      />
    </FormProvider>
  );
}

export function ProfileForm({ me, onSaved }: Props & { me: Me }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const form = useShapeForm(routes.changeNickname.body, { nickname: me.nickname });
  const save = useWrite('changeNickname', {
    onSuccess: onSaved,
    onError: isRefusal,
    done: t('account.settings.profileSaved'),
    form,
  });
  return (
    <SavedForm form={form} save={save}>
      <Card tone="subtle">
        {me.name ? <Fact label={t('account.fields.name')} value={me.name} /> : null}
        <Fact label={t('account.fields.contact')} value={contactText(me)} />
        <Fact label={t('account.settings.joined')} value={dates.fullDay(me.createdAt)} />
      </Card>
      <NicknameField />
    </SavedForm>
  );
}

export function BankAccountForm({ onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(routes.changeBankAccount.body, {
    bankAccount: BLANK_IDENTITY.bankAccount,
    password: '',
  });
  const save = useWrite('changeBankAccount', {
    onSuccess: onSaved,
    onError: isRefusal,
    done: t('account.settings.bankSaved'),
    form,
  });
  return (
    <SavedForm form={form} save={save}>
      <Text tone="subtle">{t('account.settings.bankIntro')}</Text>
      <BankAccountFields />
      <PasswordField />
    </SavedForm>
  );
}

export function PasswordForm({ onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(routes.changePassword.body, { currentPassword: '', password: '' });
  const save = useWrite('changePassword', {
    onSuccess: onSaved,
    onError: isRefusal,
    done: t('account.reset.done'),
    form,
  });
  return (
    <SavedForm form={form} save={save}>
      <Text tone="subtle">{t('account.settings.passwordIntro')}</Text>
      <PasswordField name="currentPassword" label="currentPassword" />
      <PasswordField fresh label="newPassword" />
    </SavedForm>
  );
}
