import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { serverAddress } from '@/services/address';

interface Props {
  path: string | null | undefined;
  /** Gives it its size and corners. */
  className: string;
}

/** Decoration: the product's name is always beside it. */
export function ProductPicture({ path, className }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-well ${className}`}>
      {path ? (
        <Image
          accessibilityLabel=""
          source={serverAddress(path)}
          recyclingKey={path}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="package-variant-closed" size={36} />
      )}
    </View>
  );
}
