import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckField, isRefusal, Refusal, Screen } from '@/components';
import { useShapeForm, useWrite } from '@/hooks';

import { enter, openTerms } from '../actions';
import { signUpForm } from '../shapes';

import { ContactField, NicknameField, PasswordField } from './fields';

export function SignUp(): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(signUpForm, {
    contact: '',
    password: '',
    nickname: '',
    acceptTerms: false,
  });
  const signUp = useWrite('signUp', { onSuccess: enter, onError: isRefusal, form, refreshes: [] });
  const submit = form.handleSubmit(({ contact, ...rest }) =>
    signUp.send({ body: { ...contact, ...rest } })
  );

  return (
    <Screen
      title={t('account.signIn.create')}
      unsaved={form.formState.isDirty && signUp.error?.code !== 'contact_taken'}
      footer={
        <>
          <Refusal error={signUp.error} />
          <Button label={t('account.signUp.title')} write={signUp} onPress={submit} />
        </>
      }>
      <FormProvider {...form}>
        <ContactField />
        <PasswordField fresh />
        <NicknameField />
      </FormProvider>
      <View>
        <CheckField control={form.control} name="acceptTerms" label={t('account.signUp.accept')} />
        <View className="ml-5 items-start">
          <Button
            compact
            variant="text"
            icon="open-in-new"
            label={t('account.signUp.readTerms')}
            onPress={openTerms}
          />
        </View>
      </View>
    </Screen>
  );
}
