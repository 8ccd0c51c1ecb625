import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

const FEW_LEFT = 10;

export function MembersBadge({ locked, short }: { locked: boolean; short?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      icon={locked ? 'lock' : 'crown'}
      label={t(short ? 'shop.members' : 'shop.membersOnly')}
    />
  );
}

/** Draws nothing while there is plenty. */
export function StockBadge({ stock }: { stock: number }): ReactNode {
  const { t } = useTranslation();
  if (stock === 0) return <Badge tone="subtle" label={t('shop.soldOut')} />;
  return stock <= FEW_LEFT && <Badge tone="owed" label={t('shop.fewLeft', { stock })} />;
}
