import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { ListRow } from '@/components';
import { canNotify } from '@/services/localNotifications';
import { usePreferences } from '@/stores/preferences';

import { BlockedRemindersNote } from './BlockedRemindersNote';

export function ReminderSetting(): ReactNode {
  const { t } = useTranslation();
  const on = usePreferences(({ reminders }) => reminders) && canNotify;
  const title = t('account.settings.reminders');
  const state = t(`account.settings.${on ? 'remindersOn' : 'remindersOff'}`);
  return (
    <>
      <ListRow
        icon="bell-outline"
        title={title}
        subtitle={canNotify ? state : t('inbox.inBrowser')}
        right={
          <Switch
            aria-label={title}
            disabled={!canNotify}
            value={on}
            onValueChange={(reminders) => void usePreferences.setState({ reminders })}
          />
        }
      />
      <BlockedRemindersNote className="mx-4 mb-2" />
    </>
  );
}
