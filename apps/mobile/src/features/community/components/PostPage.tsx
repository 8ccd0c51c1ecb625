import type { Day, Post } from '@group-savings/core';
import { routes } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Chip,
  Composer,
  EmptyState,
  Loaded,
  Note,
  Screen,
  Section,
  Text,
  VerifyFirst,
} from '@/components';
import { useMe, useRead, useShapeForm, useToday, useVerifyFirst, useWrite } from '@/hooks';

import { Byline } from './Byline';
import { Comments, POST_READS } from './Comments';
import { PostBody } from './PostBody';
import { actionOn } from './PostSheets';

function Article({ post, today }: { post: Post; today: Day }): ReactNode {
  const { t } = useTranslation();
  const asMember = useVerifyFirst();
  const like = useWrite('likePost', { refreshes: ['getPost'] });
  return (
    <Card className="gap-4">
      <Byline of={post} today={today} />
      <Text role="heading" aria-level={2} variant="title">
        {post.title}
      </Text>
      <PostBody layout={post.layout} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip
          icon={post.liked ? 'heart' : 'heart-outline'}
          label={t('community.likes', { total: post.likes })}
          selected={post.liked}
          onPress={() =>
            asMember(() => like.send({ params: { id: post.id }, body: { liked: !post.liked } }))
          }
        />
        {post.reported && <Badge tone="subtle" icon="flag" label={t('community.reported')} />}
      </View>
    </Card>
  );
}

export function PostPage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const me = useMe().data;
  const read = useRead('getPost', { params: { id } });
  // The post as it was when the sheet opened, so that a refresh cannot turn hiding into restoring.
  const [actingOn, setActingOn] = useState<Post>();
  const form = useShapeForm(routes.addComment.body, { body: '' });
  const comment = useWrite('addComment', {
    form,
    done: t('community.commented'),
    refreshes: POST_READS,
    onSuccess: () => form.reset(),
  });

  const gone = read.error?.temporary === false;
  const post = read.data;
  if (gone || !post) {
    const back = {
      label: t('community.gone.action'),
      onPress: () => router.dismissTo('/community'),
    };
    return (
      <Screen title={t('common.tabs.community')}>
        {gone ? (
          <EmptyState icon="eye-off-outline" title={t('community.gone.title')} action={back} />
        ) : (
          <Loaded query={read}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }

  const action = me && actionOn(actingOn ?? post, me);
  return (
    <Screen
      scroll={false}
      title={t('common.tabs.community')}
      unsaved={form.formState.isDirty}
      action={
        action && {
          icon: action.icon,
          label: t(`community.${action.name}.action`),
          onPress: () => setActingOn(post),
        }
      }
      footer={
        me?.verified && (
          <Composer
            form={form}
            label={t('community.comment')}
            write={comment}
            onSend={(body) => comment.send({ params: { id }, body })}
          />
        )
      }>
      <Comments postId={id} readerId={me?.id} today={today}>
        {post.hidden && (
          <Note tone="owed" icon="eye-off-outline" title={t('community.hidden')}>
            {t('community.hiddenBody')}
          </Note>
        )}
        <Article post={post} today={today} />
        <Section title={t('community.comments', { total: post.commentCount })}>
          {!me?.operator && <VerifyFirst reason={t('community.membersOnly')} />}
        </Section>
      </Comments>
      {action && actingOn && (
        <action.Sheet post={actingOn} onClose={() => setActingOn(undefined)} />
      )}
    </Screen>
  );
}
