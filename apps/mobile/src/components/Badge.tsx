import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';
import { GROUND_CLASS } from '@/theme/tones';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import type { TextVariant } from './Text';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  variant?: TextVariant;
}

export function Badge({ label, tone = 'brand', icon, variant = 'caption' }: Props): ReactNode {
  return (
    // The outer row keeps the badge as narrow as its text inside a column.
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${GROUND_CLASS[tone]}`}>
        {icon && <Icon name={icon} tone={tone} size={14} />}
        <Text bold variant={variant} tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
