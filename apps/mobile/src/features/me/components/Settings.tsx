import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, ListRow, Loaded, Screen, Section, Text } from '@/components';
import { openTerms, signOut } from '@/features/account/actions';
import { useMe } from '@/hooks';

import { AccountSettings } from './AccountSettings';
import { AppSettings } from './AppSettings';
import { DeleteAccount } from './DeleteAccount';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const close = (): void => setAsking(undefined);

  return (
    <Screen title={t('account.settings.title')}>
      <Section title={t('account.settings.account')}>
        <Loaded query={me}>{(data) => <AccountSettings me={data} />}</Loaded>
      </Section>
      <Section title={t('account.settings.help')}>
        <Card flush>
          <ListRow
            icon="help-circle-outline"
            title={t('account.settings.faq')}
            onPress={() => router.push('/me/faq')}
          />
          <ListRow
            icon="chat-outline"
            title={t('account.settings.chat')}
            onPress={() => router.push('/me/chat')}
          />
          <ListRow
            icon="file-document-outline"
            title={t('account.settings.terms')}
            onPress={openTerms}
          />
        </Card>
      </Section>
      <Section title={t('account.settings.app')}>
        <AppSettings />
      </Section>
      <Card flush>
        <ListRow
          icon="logout"
          tone="subtle"
          title={t('account.settings.signOut')}
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="late"
          title={t('account.deletion.title')}
          onPress={() => setAsking('deletion')}
        />
      </Card>
      <Text variant="caption" tone="subtle" className="text-center">
        {t('account.settings.version', { version: Constants.expoConfig?.version })}
      </Text>

      <ConfirmSheet
        open={asking === 'signOut'}
        onClose={close}
        title={t('account.settings.signOutTitle')}
        body={t('account.settings.signOutBody')}
        confirmLabel={t('account.settings.signOut')}
        onConfirm={signOut}
      />
      {asking === 'deletion' && <DeleteAccount onClose={close} />}
    </Screen>
  );
}
