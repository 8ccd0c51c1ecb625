import type { ReactNode } from 'react';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Choice } from '../Chips';
import { Chips } from '../Chips';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './useField';
import { useField } from './useField';

/** One choice among many, made in a sheet. */
export function SelectField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Typed, Parsed> & { options: readonly Choice<unknown>[] }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(control, name);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('common.choose');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={`min-h-14 flex-row items-center gap-2 rounded-[12px] bg-card px-4 py-2 active:opacity-70 ${error ? 'border-2 border-late' : 'border border-outline'}`}>
        <Text tone={chosen ? 'ink' : 'subtle'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Chips
          label={label}
          options={options}
          value={value}
          onChange={(choice) => {
            onChange(choice);
            setOpen(false);
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
