import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, useRead } from '../../kit';

import { StageActions } from './StageActions';
import { StageReview } from './StageReview';

export function StageDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const stage = useRead('getStage', { params: { id } }).data;
  return (
    <Dialog wide title={stage?.name ?? t('frame.pages.stages')} onClose={onClose}>
      <StageReview id={id} />
      <div className="row end">{stage && <StageActions stage={stage} />}</div>
    </Dialog>
  );
}
