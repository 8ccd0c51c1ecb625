import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  BankAccountText,
  Card,
  Fact,
  Facts,
  Loaded,
  Points,
  Tabs,
  useRead,
  When,
  Won,
} from '../../kit';
import type { Output } from '../../kit';
import { AuditTable } from '../Audit';
import { Deposits } from '../money/Deposits';
import { Transfers } from '../money/Transfers';
import { Withdrawals } from '../money/Withdrawals';
import { SendTransfer } from '../sandbox/SendTransfer';

import { AccountBadge } from './AccountBadge';

type Member = Output<'getMember'>;

function Suspension({ id, status }: Member): ReactNode {
  const { t } = useTranslation();
  if (status === 'suspended')
    return <Action route="restoreMember" params={{ id }} label={t('members.restore')} />;
  return (
    status === 'active' && (
      <Action route="suspendMember" params={{ id }} variant="danger" label={t('members.suspend')}>
        <p>{t('members.suspendHint')}</p>
      </Action>
    )
  );
}

function Profile(member: Member): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      title={member.nickname || t('members.standing.deleted')}
      action={
        <>
          <a href={`#/orders?userId=${member.id}`}>{t('frame.pages.orders')}</a>
          <Suspension key={member.status} {...member} />
        </>
      }>
      <Facts>
        <Fact label={t('common.status')}>
          <AccountBadge {...member} />
        </Fact>
        <Fact label={t('common.name')}>{member.name}</Fact>
        <Fact label={t('members.birthDate')}>{member.birthDate}</Fact>
        <Fact label={t('frame.email')}>{member.email}</Fact>
        <Fact label={t('members.phone')}>{member.phone}</Fact>
        <Fact label={t('members.joined')}>
          <When value={member.createdAt} />
        </Fact>
      </Facts>
    </Card>
  );
}

function Balances({ virtualAccountNo, ...member }: Member): ReactNode {
  const { t } = useTranslation();
  const sandbox = useRead('getService').data?.sandbox;
  return (
    <Card
      title={t('members.balances')}
      action={sandbox && virtualAccountNo && <SendTransfer virtualAccountNo={virtualAccountNo} />}>
      <Facts>
        <Fact label={t('members.wallet')}>
          <Won value={member.walletBalance} />
        </Fact>
        <Fact label={t('members.prepaid')}>
          <Won value={member.prepaidCredit} />
        </Fact>
        <Fact label={t('money.tabs.arrears')}>
          <Won value={member.arrears} tone={member.arrears > 0 ? 'late' : undefined} />
        </Fact>
        <Fact label={t('points.points')}>
          <Points value={member.pointBalance} />
        </Fact>
        <Fact label={t('members.virtualAccount')}>
          <BankAccountText bank={member.virtualAccountBank} number={virtualAccountNo} />
        </Fact>
        <Fact label={t('members.bankAccount')}>
          <BankAccountText {...member.bankAccount} />
        </Fact>
      </Facts>
    </Card>
  );
}

export function MemberFile({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRead('getMember', { params: { id } })}>
      {(member) => (
        <>
          <div className="columns">
            <Profile {...member} />
            <Balances {...member} />
          </div>
          <Tabs
            labelOf={(tab) => t(tab === 'audit' ? 'frame.pages.audit' : `money.tabs.${tab}`)}
            panels={{
              deposits: <Deposits memberId={id} />,
              transfers: <Transfers memberId={id} />,
              withdrawals: <Withdrawals memberId={id} />,
              audit: <AuditTable query={{ subject: id }} />,
            }}
          />
        </>
      )}
    </Loaded>
  );
}
