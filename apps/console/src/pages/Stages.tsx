import { lastDayToJoin, rateText, STAGE_STATUSES } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Chips,
  MemberLink,
  Page,
  PagedTable,
  useAddressParam,
  useChoice,
  usePaged,
  When,
  Won,
} from '../kit';

import { ExposureLimit } from './stages/ExposureLimit';
import { StageActions } from './stages/StageActions';
import { StageDialog } from './stages/StageDialog';

export function Stages(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useChoice('status', STAGE_STATUSES);
  const [openId, open] = useAddressParam('id');
  const stages = usePaged('listStagesByStatus', { query: { status } });
  return (
    <Page name="stages">
      <Chips
        label={t('common.status')}
        choices={STAGE_STATUSES}
        labelOf={(choice) => t(`stages.status.${choice}`)}
        value={status}
        onChange={setStatus}
      />
      <PagedTable
        query={stages}
        empty={t('stages.none')}
        columns={[
          {
            title: t('common.name'),
            cell: ({ name, overRateCap }) => (
              <>
                {name} {overRateCap && <Badge tone="late" label={t('stages.overCap')} />}
              </>
            ),
          },
          {
            title: t('stages.creator'),
            cell: (stage) => <MemberLink id={stage.creatorId} nickname={stage.creatorNickname} />,
          },
          { title: t('stages.payout'), end: true, cell: ({ payout }) => <Won value={payout} /> },
          {
            title: t('stages.terms'),
            cell: ({ months, annualRate }) =>
              t('stages.monthsAndRate', { months, rate: rateText(annualRate) }),
          },
          {
            title: t('stages.taken'),
            end: true,
            cell: ({ months, freePositions }) => `${months - freePositions}/${months}`,
          },
          {
            title: t('stages.lastDay'),
            cell: ({ startMonth }) => <When value={lastDayToJoin(startMonth)} />,
          },
        ]}
        actions={(stage) => (
          <>
            <Button variant="text" label={t('common.view')} onClick={() => open(stage.id)} />
            <StageActions stage={stage} />
          </>
        )}
      />
      <ExposureLimit />
      {openId && <StageDialog id={openId} onClose={() => open()} />}
    </Page>
  );
}
