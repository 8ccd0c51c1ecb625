import { HEADER_GRADIENT } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { amountText, Text } from '@/components';

const [LID, BODY] = HEADER_GRADIENT;
const GOLD = '#FBBF24';
const SHAKES = 3;
const SWING_MS = 70;

/** A gift box that shakes and springs open once its prize is known. */
export function BoxReveal({
  prize,
  caption,
}: {
  prize?: number | null;
  caption?: string;
}): ReactNode {
  const { t } = useTranslation();
  const tilt = useSharedValue(0);
  const opened = useSharedValue(0);

  useEffect(() => {
    if (!prize) return;
    const swing = (degrees: number): number => withTiming(degrees, { duration: SWING_MS });
    tilt.set(withSequence(withRepeat(withSequence(swing(-6), swing(6)), SHAKES), swing(0)));
    opened.set(withDelay(2 * SHAKES * SWING_MS, withSpring(1)));
  }, [prize, tilt, opened]);

  const shaking = useAnimatedStyle(() => ({ transform: [{ rotate: `${tilt.get()}deg` }] }));
  const lifting = useAnimatedStyle(() => ({
    transform: [
      { translateX: opened.get() * 56 },
      { translateY: opened.get() * -36 },
      { rotate: `${opened.get() * 42}deg` },
    ],
  }));
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: opened.get() * -76 }] }));

  return (
    <View className="items-center gap-4 pt-16">
      <Animated.View aria-hidden style={[{ alignItems: 'center' }, shaking]}>
        <Animated.View style={[{ position: 'absolute', top: 66, left: 26 }, rising]}>
          <Svg width={60} height={60}>
            <Circle cx={30} cy={30} r={28} fill={GOLD} stroke="#D97706" strokeWidth={4} />
            <Path
              d="M24 43V18h8a7.5 7.5 0 0 1 0 15h-8"
              fill="none"
              stroke="#78350F"
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
        <Animated.View style={lifting}>
          <Svg width={136} height={58}>
            <Path
              d="M68 30C30 30 40 -12 68 30C96 -12 106 30 68 30"
              fill="none"
              stroke={GOLD}
              strokeWidth={7}
              strokeLinejoin="round"
            />
            <Rect y={30} width={136} height={28} rx={8} fill={LID} />
            <Rect x={58} y={30} width={20} height={28} fill={GOLD} />
          </Svg>
        </Animated.View>
        <Svg width={120} height={84}>
          <Path d="M0 0h120v72a12 12 0 0 1-12 12H12A12 12 0 0 1 0 72z" fill={BODY} />
          <Rect x={50} width={20} height={84} fill={GOLD} />
        </Svg>
      </Animated.View>
      <View role="status" aria-live="polite" className="min-h-9 justify-center">
        {prize ? (
          <Text variant="figure" tone="gain" className="text-center">
            {t('points.boxes.won', { points: amountText({ value: prize, points: true }) })}
          </Text>
        ) : (
          <Text tone="subtle" className="text-center">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
