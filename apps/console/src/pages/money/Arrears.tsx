import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, MemberLink, PagedTable, usePaged, useRead, When, Won } from '../../kit';

export function Arrears(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={useRead('getArrearsByAge')}>
        {({ bands }) => (
          <div className="tiles">
            {bands.map(({ fromDays, toDays, members, amount }) => (
              <div key={fromDays} className="card">
                {t(`money.arrears.${toDays === null ? 'lastBand' : 'band'}`, { fromDays, toDays })}
                <span className="figure">
                  <Won value={amount} tone={amount > 0 ? 'late' : 'subtle'} />
                </span>
                <small>{t('money.arrears.members', { members })}</small>
              </div>
            ))}
          </div>
        )}
      </Loaded>
      <PagedTable
        query={usePaged('listDebtors')}
        empty={t('money.arrears.none')}
        keyOf={({ memberId }) => memberId}
        columns={[
          {
            title: t('common.member'),
            cell: ({ memberId, nickname }) => <MemberLink id={memberId} nickname={nickname} />,
          },
          {
            title: t('money.arrears.oldest'),
            cell: ({ oldestDueOn }) => <When value={oldestDueOn} />,
          },
          { title: t('money.arrears.daysLate'), end: true, cell: ({ daysLate }) => daysLate },
          {
            title: t('money.tabs.arrears'),
            end: true,
            cell: ({ arrears }) => <Won value={arrears} tone="late" />,
          },
        ]}
      />
    </>
  );
}
