import { sum } from '@group-savings/core';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { GROUND_CLASS, TEXT_CLASS } from '@/theme/tones';

const TONES = ['brand', 'gain', 'owed'] as const;

/** A round avatar. The same name always has the same colour. */
export function Initials({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const tone =
    TONES[sum([...name].map((letter) => letter.charCodeAt(0))) % TONES.length] ?? 'brand';
  const [first = '', second = ''] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  // One Hangul syllable is as wide as two Latin letters.
  const letters = /^[a-z]{2}$/i.test(first + second) ? first + second : first;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${GROUND_CLASS[tone]}`}
      style={{ width: size, height: size }}>
      <Text
        allowFontScaling={false}
        className={`font-bold ${TEXT_CLASS[tone]}`}
        style={{ fontSize: size * 0.38 }}>
        {letters.toUpperCase()}
      </Text>
    </View>
  );
}
