import type { Me } from '@group-savings/core';
import { bankName } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Sheet } from '@/components';
import { useLanguage } from '@/hooks';

import { BankAccountForm, PasswordForm, ProfileForm } from './accountForms';

const FORMS = { profile: ProfileForm, bankAccount: BankAccountForm, password: PasswordForm };

export function AccountSettings({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [editing, setEditing] = useState<keyof typeof FORMS>();
  const close = (): void => setEditing(undefined);
  const Form = editing && FORMS[editing];
  const { bankAccount } = me;

  return (
    <Card flush>
      <ListRow
        icon="account-outline"
        title={t('account.settings.profile')}
        subtitle={me.nickname}
        onPress={() => setEditing('profile')}
      />
      <ListRow
        icon="bank-outline"
        title={t('account.settings.bankAccount')}
        subtitle={
          bankAccount
            ? `${bankName(bankAccount.bank, language)} ${bankAccount.number}`
            : t('account.settings.noBankAccount')
        }
        onPress={() => (bankAccount ? setEditing('bankAccount') : router.push('/identity'))}
      />
      <ListRow
        icon="lock-outline"
        title={t('account.settings.password')}
        onPress={() => setEditing('password')}
      />
      {Form && (
        <Sheet open onClose={close} title={t(`account.settings.${editing}`)}>
          <Form me={me} onSaved={close} />
        </Sheet>
      )}
    </Card>
  );
}
