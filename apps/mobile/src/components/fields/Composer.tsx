import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { WriteState } from '@/hooks';
import { usePalette } from '@/theme/usePalette';

import { IconButton } from '../Icon';

import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

interface Written {
  body: string;
}

interface Props {
  form: UseFormReturn<Written, unknown, Written>;
  label: string;
  onSend: (written: Written) => void;
  write?: WriteState;
}

/** A growing box with a send button, for a comment or a chat message. */
export function Composer({ form, label, onSend, write }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ref, value, onChange, error } = useField(form.control, 'body');
  return (
    <FieldFrame error={error}>
      <View className="flex-row items-end rounded-3xl border border-outline bg-card pl-4 pr-1 web:focus-within:border-brand">
        <TextInput
          multiline
          ref={ref}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.subtle}
          readOnly={write?.pending}
          value={value}
          onChangeText={onChange}
          className="max-h-32 min-h-11 min-w-0 flex-1 py-3 text-[1rem] text-ink web:outline-none web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          label={t('support.send')}
          disabled={write?.disabled || value.trim() === ''}
          onPress={form.handleSubmit((written) => onSend(written))}
        />
      </View>
    </FieldFrame>
  );
}
