import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { WriteState } from '@/hooks';
import { usePalette } from '@/theme/usePalette';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  filled: { ground: 'bg-brand', tone: 'on-brand' },
  tonal: { ground: 'bg-brand-soft', tone: 'brand' },
  outlined: { ground: 'border border-outline', tone: 'brand' },
  text: { ground: '', tone: 'brand' },
  danger: { ground: 'bg-late', tone: 'card' },
} as const;

/** Something to do, offered by a section, a note or an empty state. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The write that it sends: the button is busy while that runs, and disabled offline. */
  write?: WriteState;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
}

/** Built on Paper's ripple, since Paper's own button cuts a long label short. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  write,
  loading = write?.pending,
  disabled,
  compact,
  accessibilityLabel = label,
}: Props): ReactNode {
  const palette = usePalette();
  const { ground, tone } = VARIANTS[variant];
  const inactive = Boolean(disabled || loading || write?.disabled);
  const size = compact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={inactive}
      onPress={() => onPress()}
      style={{ borderRadius: 14, maxWidth: '100%', opacity: inactive ? 0.5 : 1 }}>
      <View
        className={`flex-row items-center justify-center gap-2 rounded-[14px] py-2 ${size} ${ground}`}>
        {loading ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && <Icon name={icon} tone={tone} size={20} />
        )}
        <Text bold variant={compact ? 'label' : 'body'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}
