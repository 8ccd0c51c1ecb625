import type { Day, PostSummary } from '@group-savings/core';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, Text } from '@/components';
import type { IconName } from '@/components';
import { serverAddress } from '@/services/address';

import { Byline } from './Byline';

function Tally({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} />
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </View>
  );
}

export function PostCard({ post, today }: { post: PostSummary; today: Day }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/community/${post.id}`)}>
      <Byline of={post} today={today}>
        {post.hidden && <Badge tone="owed" label={t('community.hidden')} />}
      </Byline>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text bold numberOfLines={3}>
            {post.title}
          </Text>
          <Text variant="label" tone="subtle" numberOfLines={2}>
            {post.excerpt}
          </Text>
        </View>
        {post.cover && (
          <View aria-hidden>
            <Image
              source={serverAddress(post.cover)}
              recyclingKey={post.id}
              style={{ width: 76, height: 76, borderRadius: 12 }}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        <Tally icon="heart-outline" label={t('community.likes', { total: post.likes })} />
        <Tally
          icon="comment-outline"
          label={t('community.comments', { total: post.commentCount })}
        />
      </View>
    </Card>
  );
}
