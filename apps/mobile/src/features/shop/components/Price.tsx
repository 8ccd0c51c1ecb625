import type { ProductSummary } from '@group-savings/core';
import { discountPercent, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Amount, Text } from '@/components';

interface Props {
  product: ProductSummary;
  /** Large, with the usual price beside it. */
  full?: boolean;
}

export function Price({ product: { price, listPrice }, full }: Props): ReactNode {
  const percent = discountPercent(price, listPrice);
  const variant = full ? 'figure' : 'body';
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      {percent > 0 && (
        <Text bold variant={variant} tone="brand">
          {percent}%
        </Text>
      )}
      <Amount value={price} variant={variant} />
      {full && listPrice !== null && percent > 0 && (
        <Text variant="label" tone="subtle" className="line-through">
          {wonText(listPrice)}
        </Text>
      )}
    </View>
  );
}
