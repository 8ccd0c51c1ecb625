import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chips,
  MemberLink,
  Page,
  PagedTable,
  useAddressParam,
  useChoice,
  usePaged,
  When,
} from '../kit';

import { PostDialog, PostStatus, Rulings } from './social/PostReview';

const VIEWS = ['reported', 'hidden', 'user'] as const;

export function Posts(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useChoice('view', VIEWS);
  const [openId, setOpenId] = useAddressParam('id');
  const posts = usePaged('reviewPosts', { query: { view } });

  return (
    <Page name="posts" hint={t('social.posts.hint')}>
      <Chips
        label={t('common.status')}
        choices={VIEWS}
        labelOf={(choice) => t(`social.posts.views.${choice}`)}
        value={view}
        onChange={setView}
      />
      <PagedTable
        query={posts}
        empty={t('social.posts.empty')}
        columns={[
          {
            title: t('social.title'),
            cell: (post) => (
              <>
                {post.title}
                <small>{post.excerpt}</small>
              </>
            ),
          },
          {
            title: t('common.member'),
            cell: ({ authorId, nickname }) =>
              authorId && nickname ? <MemberLink id={authorId} nickname={nickname} /> : '—',
          },
          { title: t('common.date'), cell: (post) => <When value={post.createdAt} /> },
          { title: t('common.status'), cell: (post) => <PostStatus post={post} /> },
        ]}
        actions={(post) => (
          <>
            <Button variant="text" label={t('common.view')} onClick={() => setOpenId(post.id)} />
            <Rulings post={post} />
          </>
        )}
      />
      {openId && <PostDialog id={openId} onClose={() => setOpenId()} />}
    </Page>
  );
}
