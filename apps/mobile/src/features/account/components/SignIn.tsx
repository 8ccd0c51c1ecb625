import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, isRefusal, Refusal, SandboxNote, Screen } from '@/components';
import { CircleOfSavers } from '@/features/onboarding/components/Illustrations';
import { useShapeForm, useWrite } from '@/hooks';

import { enter } from '../actions';
import { useLanguageAction } from '../hooks/useLanguageAction';
import { signInForm } from '../shapes';

import { ContactField, PasswordField } from './fields';

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const languageAction = useLanguageAction();
  const form = useShapeForm(signInForm, { contact: '', password: '' });
  const signIn = useWrite('signIn', { onSuccess: enter, onError: isRefusal, form, refreshes: [] });
  const submit = form.handleSubmit(({ contact, password }) =>
    signIn.send({ body: { ...contact, password } })
  );

  return (
    <Screen
      root
      title={t('common.appName')}
      subtitle={t('account.signIn.tagline')}
      action={languageAction}>
      <View aria-hidden className="h-32">
        <CircleOfSavers />
      </View>
      <FormProvider {...form}>
        <ContactField />
        <PasswordField onSubmit={submit} />
      </FormProvider>
      <Refusal error={signIn.error} />
      <View className="mt-2 gap-2">
        <Button label={t('account.signIn.title')} write={signIn} onPress={submit} />
        <Button
          variant="tonal"
          label={t('account.signIn.create')}
          onPress={() => router.push('/sign-up')}
        />
        <Button
          compact
          variant="text"
          label={t('account.signIn.forgot')}
          onPress={() => router.push('/reset-password')}
        />
      </View>
      <SandboxNote />
    </Screen>
  );
}
