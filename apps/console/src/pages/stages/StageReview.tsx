import { dueOnFor, rateText, trueRates, trueRateText } from '@group-savings/core';
import type { Stage } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, Facts, Loaded, MemberLink, Note, Table, useRead, When, Won } from '../../kit';

function Figures({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { months, cancelCause } = stage;
  const { firstPays, overCap } = trueRates(stage, stage.positions);
  const rate = trueRateText(firstPays);
  return (
    <>
      {overCap && <Note tone="late">{t('stages.overCapNote', { rate })}</Note>}
      <Facts>
        <Fact label={t('common.status')}>
          {cancelCause
            ? t(`stages.cause.${cancelCause}`, { reason: stage.rejectionReason })
            : t(`stages.status.${stage.status}`)}
        </Fact>
        <Fact label={t('stages.payout')}>
          <Won value={stage.payout} />
        </Fact>
        <Fact label={t('stages.terms')}>
          {t('stages.monthsAndRate', { months, rate: rateText(stage.annualRate) })}
        </Fact>
        <Fact label={t('stages.fee')}>
          <Won value={stage.fee} />
        </Fact>
        <Fact label={t('stages.firstPays')}>{rate}</Fact>
        <Fact label={t('stages.firstDue')}>
          <When value={dueOnFor(stage, 1)} />
        </Fact>
      </Facts>
      <Table
        rows={stage.positions}
        columns={[
          { title: t('stages.table.position'), cell: ({ index }) => index },
          {
            title: t('stages.table.deposit'),
            end: true,
            cell: (row) => <Won value={row.monthlyDeposit} />,
          },
          {
            title: t('stages.table.total'),
            end: true,
            cell: (row) => <Won value={row.totalPaid} />,
          },
          {
            title: t('stages.table.net'),
            end: true,
            cell: (row) => <Won signed value={row.netResult} />,
          },
          { title: t('stages.table.payoutDay'), cell: (row) => <When value={row.payoutDay} /> },
          {
            title: t('stages.table.audience'),
            cell: (row) => t(`stages.audience.${row.audience}`),
          },
          {
            title: t('common.member'),
            cell: (row) => <MemberLink id={row.memberId} nickname={row.nickname} />,
          },
        ]}
      />
    </>
  );
}

/** A stage's terms and deposit table, flagged when its first position pays over the cap. */
export function StageReview({ id }: { id: string }): ReactNode {
  const stage = useRead('getStage', { params: { id } });
  return <Loaded query={stage}>{(data) => <Figures stage={data} />}</Loaded>;
}
