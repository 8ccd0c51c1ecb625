import type { User } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../kit';

export function AccountBadge({ status, operator, verified }: User): ReactNode {
  const { t } = useTranslation();
  if (status === 'deleted') return <Badge label={t('members.standing.deleted')} />;
  if (status === 'suspended') return <Badge tone="late" label={t('members.standing.suspended')} />;
  if (operator) return <Badge tone="brand" label={t('members.standing.operator')} />;
  if (verified) return <Badge tone="gain" label={t('members.standing.verified')} />;
  return <Badge label={t('members.standing.unverified')} />;
}
