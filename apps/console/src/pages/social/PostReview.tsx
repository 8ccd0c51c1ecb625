import type { ReviewedPost } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, Badge, Dialog, Loaded, PagedTable, usePaged, useRead, When } from '../../kit';

import './social.css';

export function PostStatus({ post }: { post: ReviewedPost }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="row">
      <Badge
        label={t(post.hidden ? 'social.posts.hidden' : 'social.posts.shown')}
        tone={post.hidden ? 'late' : 'gain'}
      />
      {post.openReports > 0 && (
        <Badge label={t('social.posts.openReports', { reports: post.openReports })} tone="owed" />
      )}
    </div>
  );
}

/** Either ruling closes open reports, so a reported post is offered both. */
export function Rulings({ post }: { post: ReviewedPost }): ReactNode {
  const { t } = useTranslation();
  const params = { id: post.id };
  const reported = post.openReports > 0;
  return (
    <>
      {(post.hidden || reported) && (
        <Action
          route="restorePost"
          params={params}
          label={t(post.hidden ? 'social.posts.restore' : 'social.posts.dismiss')}
        />
      )}
      {(!post.hidden || reported) && (
        <Action
          route="hidePost"
          params={params}
          variant="danger"
          label={t(post.hidden ? 'social.posts.keepHidden' : 'social.posts.hide')}
        />
      )}
    </>
  );
}

export function PostDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const post = useRead('getPost', { params: { id } });
  const reports = usePaged('listPostReports', { params: { id }, query: {} });
  return (
    <Dialog wide title={post.data?.title ?? t('common.loading')} onClose={onClose}>
      <Loaded query={post}>
        {/* The server stores a body only after sanitising it. */}
        {({ bodyHtml }) => (
          <div className="post-body" dangerouslySetInnerHTML={{ __html: bodyHtml }} />
        )}
      </Loaded>
      <h3>{t('social.posts.reports')}</h3>
      <PagedTable
        query={reports}
        empty={t('social.posts.noReports')}
        keyOf={({ userId }) => userId}
        columns={[
          { title: t('common.member'), cell: ({ nickname }) => nickname },
          { title: t('common.reason'), cell: ({ reason }) => reason ?? '—' },
          { title: t('common.date'), cell: ({ createdAt }) => <When time value={createdAt} /> },
        ]}
      />
    </Dialog>
  );
}
