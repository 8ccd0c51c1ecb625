import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts, such as "+₩10,000". */
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
}: ChipProps): ReactNode {
  const tone = selected ? 'on-brand' : 'ink';
  const ground = selected ? 'border-brand bg-brand' : 'border-line bg-card';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-1 active:opacity-70 ${ground}`}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} bold={selected} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
