import type { Me, Post } from '@group-savings/core';
import { REPORTS_THAT_HIDE, routes } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, TextField } from '@/components';
import { useShapeForm, useWrite } from '@/hooks';

interface Props {
  post: Post;
  onClose: () => void;
}

function DeleteSheet({ post: { id }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite('deletePost', {
    done: t('community.deleted'),
    refreshes: ['listPosts'],
    onSuccess: () => router.dismissTo('/community'),
  });
  return (
    <ConfirmSheet
      open
      danger
      title={t('community.delete.action')}
      body={t('community.delete.body')}
      confirmLabel={t('common.delete')}
      write={remove}
      onConfirm={() => remove.send({ params: { id } })}
      onClose={onClose}
    />
  );
}

function ReportSheet({ post: { id }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useShapeForm(routes.reportPost.body, { reason: '' });
  const report = useWrite('reportPost', {
    form,
    done: t('community.report.done'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      open
      danger
      title={t('community.report.action')}
      body={t('community.report.body', { reports: REPORTS_THAT_HIDE })}
      confirmLabel={t('community.report.confirm')}
      write={report}
      onConfirm={form.handleSubmit((body) => report.send({ params: { id }, body }))}
      onClose={onClose}>
      <TextField control={form.control} name="reason" label={t('community.report.reason')} />
    </ConfirmSheet>
  );
}

function RulingSheet({ post: { id, hidden }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const ruling = hidden ? 'restore' : 'hide';
  const form = useShapeForm(routes.hidePost.body, { reason: '' });
  const rule = useWrite(`${ruling}Post`, {
    form,
    done: t(`community.${ruling}.done`),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      open
      danger={!hidden}
      title={t(`community.${ruling}.action`)}
      confirmLabel={t(`community.${ruling}.confirm`)}
      write={rule}
      onConfirm={form.handleSubmit((body) => rule.send({ params: { id }, body }))}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('community.reason')}
        hint={t('community.reasonHint')}
      />
    </ConfirmSheet>
  );
}

const ACTIONS = {
  delete: { name: 'delete', icon: 'trash-can-outline', Sheet: DeleteSheet },
  report: { name: 'report', icon: 'flag-outline', Sheet: ReportSheet },
  hide: { name: 'hide', icon: 'eye-off-outline', Sheet: RulingSheet },
  restore: { name: 'restore', icon: 'eye-outline', Sheet: RulingSheet },
} as const;

/** The one thing that this reader can do about a post. */
export function actionOn(post: Post, me: Me): (typeof ACTIONS)[keyof typeof ACTIONS] | undefined {
  if (post.authorId === me.id) return ACTIONS.delete;
  if (me.operator) return post.hidden ? ACTIONS.restore : ACTIONS.hide;
  return post.reported || !me.verified ? undefined : ACTIONS.report;
}
