import type { StageSummary } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action, useRead } from '../../kit';

import { StageReview } from './StageReview';

export function StageActions({ stage: { id, name, status } }: { stage: StageSummary }): ReactNode {
  const { t } = useTranslation();
  const sandbox = useRead('getService').data?.sandbox;
  const about = { params: { id }, title: name };

  if (status === 'recruiting' && sandbox) {
    return (
      <Action route="fillStage" {...about} label={t('stages.fill')}>
        <p>{t('stages.fillNote')}</p>
      </Action>
    );
  }
  if (status !== 'pending_review') return null;
  return (
    <>
      <Action
        route="rejectStage"
        {...about}
        variant="danger"
        label={t('stages.reject')}
        reasonHint={t('stages.rejectHint')}
      />
      <Action wide route="approveStage" {...about} label={t('stages.approve')}>
        <StageReview id={id} />
        <p>{t('stages.approveNote')}</p>
      </Action>
    </>
  );
}
