import type { PostBlock, PostLayout, PostSpan } from '@group-savings/core';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Text } from '@/components';
import { serverAddress } from '@/services/address';

const INDENT_PX = 24;
const DEEPEST_INDENT = 4;

function Span({ span, address }: { span: PostSpan; address?: string }): ReactNode {
  const look = [
    span.bold && 'font-bold',
    span.italic && 'italic',
    address && 'text-brand underline',
  ];
  return (
    <NativeText
      className={look.filter(Boolean).join(' ')}
      {...(address && { role: 'link', onPress: () => openBrowserAsync(address) })}>
      {span.text}
    </NativeText>
  );
}

function Content({ block, links }: { block: PostBlock; links: string[] }): ReactNode {
  const { t } = useTranslation();
  const { picture, heading, spans } = block;
  if (picture) {
    const { path, width, height } = picture;
    return (
      <Image
        accessible
        accessibilityLabel={t('community.picture')}
        source={serverAddress(path)}
        style={{ width: '100%', maxWidth: width, aspectRatio: width / height, borderRadius: 12 }}
      />
    );
  }
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': 3, variant: 'heading', className: 'mt-2' })}>
      {spans.map((span, index) => (
        <Span
          key={index}
          span={span}
          address={span.link === undefined ? undefined : links[span.link]}
        />
      ))}
    </Text>
  );
}

export function PostBody({ layout: { blocks, links } }: { layout: PostLayout }): ReactNode {
  return (
    <View className="gap-2">
      {blocks.map((block, index) => {
        const depth = Math.min(block.indent, DEEPEST_INDENT) - (block.marker ? 1 : 0);
        return (
          <View key={index} className="flex-row" style={{ paddingLeft: depth * INDENT_PX }}>
            {block.marker && (
              <Text tone="subtle" className="min-w-6 pr-1">
                {block.marker}
              </Text>
            )}
            <View className="flex-1">
              <Content block={block} links={links} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
