import { groupDigits, MINUTE_MS } from '@group-savings/core';
import { MAX_QUEUE_COUNT, QUEUES } from '@group-savings/core/operator';
import type { Queue } from '@group-savings/core/operator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Page, useRead } from '../kit';

import { BookCards } from './today/BookCards';
import { JobsCard, WalletPointsCard } from './today/runCards';
import { SandboxGuide } from './today/SandboxGuide';

const QUEUE_PAGES: Record<Queue, string> = {
  stages: 'stages?status=pending_review',
  transfers: 'money?tab=transfers&transfers=unmatched',
  withdrawals: 'money?tab=withdrawals&withdrawals=pending',
  refunds: 'money?tab=refunds',
  orders: 'orders?status=paid',
  posts: 'posts',
  chats: 'chats',
};

export function Today(): ReactNode {
  const { t } = useTranslation();
  const today = useRead('getToday', {}, { refetchInterval: MINUTE_MS / 2 });
  const sandbox = useRead('getService').data?.sandbox;
  return (
    <Page name="today">
      {sandbox && <SandboxGuide />}
      <Loaded query={today}>
        {(day) => (
          <>
            <div className="tiles">
              {QUEUES.map((queue) => (
                <a key={queue} className="card" href={`#/${QUEUE_PAGES[queue]}`}>
                  <span className={`figure ${day.waiting[queue] > 0 ? 'brand' : 'subtle'}`}>
                    {groupDigits(day.waiting[queue])}
                    {day.waiting[queue] === MAX_QUEUE_COUNT && '+'}
                  </span>
                  {t(`today.queues.${queue}`)}
                </a>
              ))}
            </div>
            <BookCards />
            <div className="columns">
              <JobsCard {...day} />
              <WalletPointsCard {...day} />
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
