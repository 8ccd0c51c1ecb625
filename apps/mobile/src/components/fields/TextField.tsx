import { groupDigits, parseWon } from '@group-savings/core';
import type { ReactNode, Ref } from 'react';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput as NativeInput, TextStyle } from 'react-native';
import { Platform, View } from 'react-native';
import type { TextInputProps } from 'react-native-paper';
import { TextInput } from 'react-native-paper';

import { usePalette } from '@/theme/usePalette';

import { IconButton } from '../Icon';
import { Text } from '../Text';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './useField';
import { useField } from './useField';

// Paper sizes it in pixels, which a browser's text size leaves as they are.
const TYPED_TEXT = {
  width: '100%',
  ...(Platform.OS === 'web' && { fontSize: '1rem' }),
} as TextStyle;

export interface InputProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  hint?: string;
  error?: string;
  /** A password, with a button that shows it. */
  secret?: boolean;
  /** A button or a unit at the right edge. */
  trailing?: ReactNode;
  inputRef?: Ref<NativeInput>;
}

export function Input({
  label,
  hint,
  error,
  secret,
  trailing,
  inputRef,
  ...rest
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { card } = usePalette();
  const [shown, setShown] = useState(false);
  const edge = secret ? (
    <IconButton
      tone="subtle"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!shown)}
    />
  ) : (
    trailing
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          ref={inputRef as TextInputProps['ref']}
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          style={{ backgroundColor: card }}
          contentStyle={[TYPED_TEXT, { paddingRight: edge ? 52 : 16 }]}
          {...(secret && { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false })}
          {...rest}
        />
        {edge && (
          <View className="absolute bottom-0 right-1 top-0 w-11 items-center justify-center">
            {edge}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

type Props<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> & InputProps;

export function TextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Props<Typed, Parsed>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useField(control, name);
  return (
    <Input
      inputRef={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...rest}
    />
  );
}

/** Text that is not plainly an amount stays as typed, for the form to say what is wrong. */
function withSeparators(typed: string): string {
  const amount = parseWon(typed.replaceAll(',', ''));
  return amount !== null && Number.isSafeInteger(amount) ? groupDigits(amount) : typed;
}

export function AmountField<Typed extends FieldValues, Parsed>({
  control,
  name,
  points,
  ...rest
}: Props<Typed, Parsed> & { points?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, error } = useField(control, name);
  return (
    <Input
      inputRef={ref}
      inputMode="numeric"
      value={withSeparators(String(value ?? ''))}
      onChangeText={(typed) => onChange(withSeparators(typed))}
      onBlur={onBlur}
      error={error}
      trailing={
        <Text variant="label" tone="subtle" maxFontSizeMultiplier={1.3}>
          {points ? 'P' : t('common.won')}
        </Text>
      }
      {...rest}
    />
  );
}
