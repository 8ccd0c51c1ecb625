import { identityInput } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, goBack, isRefusal, Note, Refusal, Screen, Text } from '@/components';
import { useMe, useService, useShapeForm, useWrite } from '@/hooks';
import { useSession } from '@/stores/session';

import { BLANK_IDENTITY } from '../shapes';

import { BankAccountFields, PersonFields } from './fields';

/** Back to the screen that asked for the check, or on to the link opened before signing in. */
function moveOn(): void {
  const { returnTo } = useSession.getState();
  if (router.canGoBack() || !returnTo || returnTo === '/identity') goBack();
  else router.replace(returnTo);
}

export function IdentityCheck(): ReactNode {
  const { t } = useTranslation();
  const verified = useMe().data?.verified;
  const sandbox = useService()?.sandbox;
  const form = useShapeForm(identityInput, BLANK_IDENTITY);
  const verify = useWrite('verifyIdentity', {
    onSuccess: moveOn,
    onError: (error) => isRefusal(error) || error.code === 'partner_unreachable',
    done: t('account.identity.done'),
    form,
  });
  const { isDirty } = form.formState;
  const leaving = verify.pending || verify.data !== undefined;

  if (verified && !leaving) {
    return (
      <Screen title={t('account.identity.title')}>
        <EmptyState
          icon="shield-check-outline"
          title={t('refusals.already_verified')}
          action={{ label: t('common.done'), onPress: moveOn }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('account.identity.title')}
      unsaved={isDirty && !leaving}
      footer={
        <>
          {verify.error?.code === 'partner_unreachable' && (
            <Note tone="late" title={t('refusals.partner_unreachable')}>
              {t('account.identity.unreachable')}
            </Note>
          )}
          <Refusal error={verify.error} />
          <Button
            label={t('account.identity.verify')}
            write={verify}
            onPress={form.handleSubmit((body) => verify.send({ body }))}
          />
        </>
      }>
      <View className="gap-1">
        <Text variant="heading">{t('account.identity.heading')}</Text>
        <Text variant="label" tone="subtle">
          {t('account.identity.intro')}
        </Text>
      </View>
      {sandbox && (
        <Note tone="subtle" icon="flask-outline">
          {t('account.identity.sandbox')}
        </Note>
      )}
      <FormProvider {...form}>
        <PersonFields />
        <BankAccountFields hint={t('account.identity.accountHint')} />
      </FormProvider>
      <Button compact variant="text" label={t('account.identity.later')} onPress={moveOn} />
    </Screen>
  );
}
