import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Ink, Tone } from '@/theme/tones';
import { GROUND_CLASS } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props<Colour> {
  name: IconName;
  tone?: Colour;
  size?: number;
}

/** Decoration: the words beside it carry the meaning. */
export function Icon({ name, tone = 'subtle', size = 22 }: Props<Ink>): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={tone === 'white' ? tone : palette[tone]}
      />
    </View>
  );
}

export function IconDisc({ name, tone = 'brand', size = 40 }: Props<Tone>): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${GROUND_CLASS[tone]}`}
      style={{ width: size, height: size }}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Ink;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'brand',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''}`}>
      <Icon name={icon} tone={tone} size={24} />
    </Pressable>
  );
}
