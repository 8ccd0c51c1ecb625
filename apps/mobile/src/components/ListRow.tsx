import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/theme/tones';

import type { IconName } from './Icon';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  icon?: IconName;
  /** The icon's colour. */
  tone?: Tone;
  right?: ReactNode;
  /** Quiet text on the right, such as a setting's choice. */
  value?: string;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  left,
  icon,
  tone,
  right,
  value,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} size={36} /> : left}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="grow basis-[7rem]">
          <Text className="font-medium">{title}</Text>
          {subtitle ? (
            <Text variant="label" tone="subtle">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" tone="subtle" className="shrink">
            {value}
          </Text>
        ) : null}
        {right}
      </View>
      {onPress && !right && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-well`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
