import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Action,
  MemberLink,
  Page,
  PagedTable,
  TextField,
  useAddressParam,
  usePaged,
  useSearch,
  When,
} from '../kit';

import { AccountBadge } from './members/AccountBadge';
import { MemberFile } from './members/MemberFile';

export function Members(): ReactNode {
  const { t } = useTranslation();
  const [openId] = useAddressParam('id');
  const [search, searchBox] = useSearch(t('members.search'));
  const accounts = usePaged('findMembers', { query: { search } }, { enabled: !openId });
  if (openId)
    return (
      <Page name="members" action={<a href="#/members">{t('members.all')}</a>}>
        <MemberFile key={openId} id={openId} />
      </Page>
    );
  return (
    <Page
      name="members"
      action={
        <Action route="addOperator" label={t('members.addOperator')}>
          <p>{t('members.addOperatorHint')}</p>
          <TextField name="email" inputMode="email" label={t('frame.email')} />
          <TextField name="nickname" label={t('members.nickname')} />
          <TextField
            name="password"
            type="password"
            autoComplete="new-password"
            label={t('frame.password')}
          />
        </Action>
      }>
      {searchBox}
      <PagedTable
        query={accounts}
        empty={t('members.none')}
        columns={[
          {
            title: t('members.nickname'),
            cell: ({ id, nickname }) => <MemberLink id={id} nickname={nickname} />,
          },
          { title: t('common.name'), cell: ({ name }) => name },
          { title: t('members.contact'), cell: ({ email, phone }) => email ?? phone },
          { title: t('members.virtualAccount'), cell: ({ virtualAccountNo }) => virtualAccountNo },
          { title: t('members.joined'), cell: ({ createdAt }) => <When value={createdAt} /> },
          { title: t('common.status'), cell: (account) => <AccountBadge {...account} /> },
        ]}
      />
    </Page>
  );
}
