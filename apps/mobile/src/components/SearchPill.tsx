import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Icon, IconButton } from './Icon';

interface Props {
  value: string;
  onChange: (text: string) => void;
  label: string;
}

export function SearchPill({ value, onChange, label }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-card pl-4 pr-1 web:focus-within:border-brand">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.subtle}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 text-[1rem] text-ink web:outline-none"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="subtle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
