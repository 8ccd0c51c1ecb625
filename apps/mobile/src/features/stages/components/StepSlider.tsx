import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components';
import { usePalette } from '@/hooks';

interface Props {
  label: string;
  /** The value as it is read out. */
  text: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** In a browser the slider can miss its own place on the page, and measures it again on a resize. */
function remeasure(): void {
  if (Platform.OS === 'web') window.dispatchEvent(new Event('resize'));
}

/** The buttons give exact steps, and keyboard control on the web. */
export function StepSlider({ label, text, value, min, max, step = 1, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const within = (wanted: number): number => Math.min(max, Math.max(min, wanted));
  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="minus-circle-outline"
        label={t('stages.create.less', { label })}
        disabled={value <= min}
        onPress={() => onChange(within((Math.ceil(value / step) - 1) * step))}
      />
      <Slider
        tapToSeek
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={within(value)}
        aria-valuetext={text}
        value={within(value)}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onSlidingStart={remeasure}
        onValueChange={(reached) => onChange(Math.round(reached / step) * step)}
        minimumTrackTintColor={palette.brand}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.brand}
        style={{ flex: 1, height: 44 }}
      />
      <IconButton
        icon="plus-circle-outline"
        label={t('stages.create.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(within((Math.floor(value / step) + 1) * step))}
      />
    </View>
  );
}
