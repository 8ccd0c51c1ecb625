import type { TableRow } from '@group-savings/core';
import { signedWonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { Amount, Text } from '@/components';
import { usePalette } from '@/hooks';

const HEIGHT = 96;
const BAR_SHARE = 0.7;

interface Props {
  positions: TableRow[];
  marked?: number;
}

export function NetResultChart({ positions, marked }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const months = positions.length;
  const results = positions.map(({ netResult }) => netResult);
  const [first = 0, last = 0] = [results[0], results.at(-1)];

  // The bars are given in points, so that gains and costs share one scale.
  const pointsPerWon = HEIGHT / (Math.max(0, ...results) - Math.min(...results));
  const above = Math.max(1, Math.max(...results) * pointsPerWon);
  const below = HEIGHT - above;
  const bars = positions.map(({ index, netResult }) => ({
    value: Math.sign(netResult) * Math.max(2, Math.abs(netResult) * pointsPerWon),
    frontColor: index === marked ? palette.brand : `${palette.brand}55`,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('stages.rates.chart', {
        months,
        first: signedWonText(first),
        last: signedWonText(last),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        aria-hidden
        className="pointer-events-none overflow-hidden"
        style={{ height: HEIGHT + 20 }}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            barWidth={(width * BAR_SHARE) / months}
            spacing={(width * (1 - BAR_SHARE)) / (months - 1)}
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={3}
            maxValue={above}
            noOfSections={1}
            stepHeight={above}
            mostNegativeValue={-below}
            noOfSectionsBelowXAxis={1}
            negativeStepValue={below}
            negativeStepHeight={below}
            yAxisExtraHeight={8}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={palette.outline}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <View>
          <Text variant="caption" tone="subtle">
            {t('stages.position', { index: 1 })}
          </Text>
          <Amount signed value={first} />
        </View>
        <View className="ml-auto items-end">
          <Text variant="caption" tone="subtle">
            {t('stages.position', { index: months })}
          </Text>
          <Amount signed value={last} />
        </View>
      </View>
    </View>
  );
}
