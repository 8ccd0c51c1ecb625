import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, VerifyFirst } from '@/components';

import type { CheckedLine } from '../hooks/useBasket';

/** What has happened to a line since it was put in the basket. */
export function LineNotes({ line }: { line: CheckedLine }): ReactNode {
  const { t } = useTranslation();
  const { obstacle, stock, price, priceWhenAdded } = line;
  if (obstacle === 'locked') return <VerifyFirst reason={t('shop.product.locked')} />;
  if (obstacle) return <Note tone="late">{t(`shop.cart.${obstacle}`, { stock })}</Note>;
  if (price === priceWhenAdded) return null;
  return (
    <Note tone={price > priceWhenAdded ? 'owed' : 'gain'} icon="tag-outline">
      {t('shop.cart.priceChanged', { was: wonText(priceWhenAdded), now: wonText(price) })}
    </Note>
  );
}
