import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './useField';
import { useField } from './useField';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-70">
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'brand' : 'subtle'}
        size={26}
      />
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}

export function CheckField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Typed, Parsed>): ReactNode {
  const { value, onChange, error } = useField(control, name);
  return (
    <FieldFrame hint={hint} error={error}>
      <Checkbox label={label} checked={Boolean(value)} onChange={onChange} />
    </FieldFrame>
  );
}
