import { BANKS } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Input, SelectField, TextField, useField } from '@/components';
import { useLanguage } from '@/hooks';

import { calendarStart } from '../calendar';

import { CalendarButton } from './CalendarButton';

// Several forms share these fields, so each finds its form through a FormProvider.

/** `next` is the field that the keyboard's return key moves on to. */
export function ContactField({ next = 'password' }: { next?: string }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext();
  return (
    <TextField
      control={control}
      name="contact"
      label={t('account.fields.contact')}
      inputMode="email"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus(next)}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

interface PasswordProps {
  name?: string;
  label?: 'password' | 'currentPassword' | 'newPassword';
  /** One that is being chosen, not recalled. */
  fresh?: boolean;
  onSubmit?: () => void;
}

export function PasswordField({
  name = 'password',
  label = 'password',
  fresh,
  onSubmit,
}: PasswordProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <TextField
      secret
      control={control}
      name={name}
      label={t(`account.fields.${label}`)}
      hint={fresh ? t('account.fields.passwordHint') : undefined}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}

export function NicknameField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  return (
    <TextField
      control={control}
      name="nickname"
      label={t('account.fields.nickname')}
      hint={t('account.fields.nicknameHint')}
      autoCorrect={false}
    />
  );
}

export function BankAccountFields({ hint }: { hint?: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const language = useLanguage();
  const banks = BANKS.map((bank) => ({ value: bank.code, label: bank[language] }));
  return (
    <>
      <SelectField
        control={control}
        name="bankAccount.bank"
        label={t('account.fields.bank')}
        options={banks}
      />
      <TextField
        control={control}
        name="bankAccount.number"
        label={t('account.fields.accountNumber')}
        hint={hint}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}

export function PersonFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { ref, value, onChange, error } = useField(control, 'birthDate');
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('account.fields.name')}
        hint={t('account.fields.nameHint')}
        autoComplete="name"
        autoCorrect={false}
      />
      <Input
        inputRef={ref}
        label={t('account.fields.birthDate')}
        hint={t('account.fields.birthDateHint')}
        inputMode="numeric"
        value={value}
        onChangeText={onChange}
        error={error}
        trailing={<CalendarButton day={calendarStart(value)} onPick={onChange} />}
      />
    </>
  );
}
