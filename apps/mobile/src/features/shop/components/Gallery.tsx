import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Badge } from '@/components';

import { ProductPicture } from './ProductPicture';

const FRAME = 'aspect-[5/4] overflow-hidden rounded-2xl';

/** Swiped sideways. Its counter also turns the page, for a mouse or a keyboard. */
export function Gallery({ images }: { images: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const pages = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  if (images.length < 2) return <ProductPicture path={images[0]} className={FRAME} />;

  const counter = `${page + 1} / ${images.length}`;
  return (
    <View className={FRAME} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          width > 0 && setPage(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {images.map((path) => (
          <View key={path} style={{ width }}>
            <ProductPicture path={path} className="aspect-[5/4]" />
          </View>
        ))}
      </ScrollView>
      <Pressable
        role="button"
        aria-label={t('shop.product.nextPicture', { counter })}
        onPress={() => pages.current?.scrollTo({ x: ((page + 1) % images.length) * width })}
        className="absolute bottom-0 right-0 p-3 active:opacity-70">
        <Badge tone="subtle" icon="image-multiple-outline" label={counter} />
      </Pressable>
    </View>
  );
}
