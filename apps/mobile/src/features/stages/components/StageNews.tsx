import type { Position, Stage } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components';

import { shareStage } from '../share';

/** What a stage is waiting for, or why it was cancelled. */
export function StageNews({ stage, own }: { stage: Stage; own?: Position }): ReactNode {
  const { t } = useTranslation();
  const { status, cancelCause, rejectionReason: reason } = stage;

  if (reason) {
    const action = { label: t('stages.create.title'), onPress: () => router.push('/stages/new') };
    return (
      <Note tone="late" title={t('stages.detail.rejected.title')} action={action}>
        {t('stages.detail.reason', { reason })}
      </Note>
    );
  }
  const news = status === 'pending_review' ? status : cancelCause;
  if (news) {
    return (
      <Note tone="owed" title={t(`stages.detail.${news}.title`)}>
        {t(`stages.detail.${news}.body`)}
      </Note>
    );
  }
  if (status !== 'recruiting' || !own) return null;
  return (
    <Note
      icon="check-circle-outline"
      title={t('stages.detail.yourPosition', { index: own.index })}
      action={{ label: t('stages.detail.invite'), onPress: () => shareStage(stage) }}>
      {t('stages.detail.waiting')}
    </Note>
  );
}
