import type { OperatorDay } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Fact, Facts, Note, When, Won } from '../../kit';

export function JobsCard({ today, lastRun, faults }: OperatorDay): ReactNode {
  const { t } = useTranslation();
  const current = lastRun?.day === today;
  return (
    <Card title={t('today.jobs.title')}>
      <Facts>
        <Fact label={t('common.status')}>
          <Badge
            tone={current ? 'gain' : 'late'}
            label={t(`today.jobs.${current ? 'current' : 'behind'}`)}
          />
        </Fact>
        <Fact label={t('today.jobs.lastDay')}>
          <When value={lastRun?.day} />
        </Fact>
        <Fact label={t('today.jobs.finished')}>
          <When time value={lastRun?.finishedAt} />
        </Fact>
      </Facts>
      {faults.map(({ job, subject, message, at }) => (
        <Note key={job + subject} tone="late">
          <strong>{t('today.jobs.failed', { job })}</strong> <When time value={at} /> {subject}
          <p>{message}</p>
        </Note>
      ))}
    </Card>
  );
}

export function WalletPointsCard({ walletPoints }: OperatorDay): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('today.points.title')} hint={t('today.points.hint')}>
      <Facts>
        {(['walletTotal', 'dailyCost', 'yearlyCost'] as const).map((figure) => (
          <Fact key={figure} label={t(`today.points.${figure}`)}>
            {walletPoints && <Won value={walletPoints[figure]} />}
          </Fact>
        ))}
      </Facts>
    </Card>
  );
}
