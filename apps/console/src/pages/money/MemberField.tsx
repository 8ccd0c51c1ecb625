import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Loaded, useRead, useSearch } from '../../kit';

/** Finds a verified member and puts their id in the form. */
export function MemberField({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const [search, searchBox] = useSearch(t('members.search'));
  const found = useRead('findMembers', { query: { search } }, { enabled: Boolean(search) });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });

  // Money must never go to a choice that is no longer on screen.
  useEffect(() => void onChange(''), [search, onChange]);

  return (
    <div className="field" role="group" aria-label={t('common.member')}>
      {searchBox}
      {search && (
        <Loaded query={found}>
          {({ items }) => {
            const members = items.filter(({ verified }) => verified);
            if (members.length === 0) return <small>{t('members.none')}</small>;
            return members.map((member) => (
              <label key={member.id} className="row">
                <input
                  type="radio"
                  name={name}
                  checked={value === member.id}
                  onChange={() => onChange(member.id)}
                />
                <span>
                  {member.nickname}
                  <small>
                    {member.name} · {member.virtualAccountNo}
                  </small>
                </span>
              </label>
            ));
          }}
        </Loaded>
      )}
      <small className="late" aria-live="polite">
        {fieldState.error && t('money.transfers.chooseMember')}
      </small>
    </div>
  );
}
