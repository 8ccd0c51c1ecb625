import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Note } from '@/components';
import { useNotificationsRefused } from '@/services/localNotifications';

/** Draws nothing unless the phone refuses reminders that the member wants. */
export function BlockedRemindersNote({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  if (!useNotificationsRefused()) return null;
  return (
    <View className={className}>
      <Note
        tone="owed"
        icon="bell-off-outline"
        action={{ label: t('inbox.blocked.action'), onPress: () => Linking.openSettings() }}>
        {t('inbox.blocked.body')}
      </Note>
    </View>
  );
}
