import { LANGUAGES } from '@group-savings/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components';
import { Card, Chips, ListRow } from '@/components';
import { LANGUAGE_NAMES } from '@/features/account/hooks/useLanguageAction';
import { ReminderSetting } from '@/features/inbox/components/ReminderSetting';
import { THEME_CHOICES, usePreferences } from '@/stores/preferences';

function ChoiceRow<Value>({
  icon,
  ...chips
}: ComponentProps<typeof Chips<Value>> & { icon: IconName }): ReactNode {
  return (
    <View>
      <ListRow icon={icon} title={chips.label} />
      <View className="-mt-1 pb-4 pl-16 pr-4">
        <Chips {...chips} />
      </View>
    </View>
  );
}

export function AppSettings(): ReactNode {
  const { t } = useTranslation();
  const chosen = usePreferences();
  return (
    <Card flush>
      <ReminderSetting />
      <ChoiceRow
        icon="translate"
        label={t('account.settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={chosen.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        label={t('account.settings.theme')}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`account.settings.themes.${value}`),
        }))}
        value={chosen.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
    </Card>
  );
}
