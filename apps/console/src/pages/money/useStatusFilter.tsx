import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, useChoice } from '../../kit';

/** The status chosen, if any, and the chips to choose it with. */
export function useStatusFilter<Status extends string>(
  addressParam: string,
  statuses: readonly Status[],
  labelOf: (status: Status) => string
): [status: Status | undefined, chips: ReactNode] {
  const { t } = useTranslation();
  const choices = ['all', ...statuses] as const;
  const [chosen, choose] = useChoice<Status | 'all'>(addressParam, choices);
  const chips = (
    <Chips<Status | 'all'>
      label={t('common.status')}
      choices={choices}
      labelOf={(choice) => (choice === 'all' ? t('common.all') : labelOf(choice))}
      value={chosen}
      onChange={choose}
    />
  );
  return [chosen === 'all' ? undefined : chosen, chips];
}
