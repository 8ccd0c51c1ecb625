import type { Day } from '@group-savings/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ConfirmSheet, IconButton, PagedList, Text } from '@/components';
import { usePaged, useWrite } from '@/hooks';
import { refreshReads } from '@/services/cache';

import { Byline } from './Byline';

export const POST_READS = ['getPost', 'listComments'] as const;

interface Props extends PropsWithChildren {
  postId: string;
  readerId?: string;
  today: Day;
}

/** A post's comments. Its children scroll above them. */
export function Comments({ postId, readerId, today, children }: Props): ReactNode {
  const { t } = useTranslation();
  const comments = usePaged('listComments', { params: { id: postId }, query: {} });
  const [deletingId, setDeletingId] = useState<string>();
  const close = (): void => setDeletingId(undefined);
  const remove = useWrite('deleteComment', {
    done: t('community.deleted'),
    refreshes: POST_READS,
    onSuccess: close,
  });

  return (
    <>
      <PagedList
        query={{ ...comments, refetch: () => refreshReads(POST_READS) }}
        header={children}
        renderItem={(comment) => (
          <Card>
            <Byline of={comment} today={today}>
              {comment.authorId === readerId && (
                <View className="-m-2">
                  <IconButton
                    icon="trash-can-outline"
                    tone="subtle"
                    label={t('community.deleteComment')}
                    onPress={() => setDeletingId(comment.id)}
                  />
                </View>
              )}
            </Byline>
            <Text>{comment.body}</Text>
          </Card>
        )}
        empty={
          <Text variant="label" tone="subtle">
            {t('community.noComments')}
          </Text>
        }
      />
      {deletingId && (
        <ConfirmSheet
          open
          danger
          title={t('community.deleteComment')}
          body={t('community.cannotUndo')}
          confirmLabel={t('common.delete')}
          write={remove}
          onConfirm={() => remove.send({ params: { id: deletingId } })}
          onClose={close}
        />
      )}
    </>
  );
}
