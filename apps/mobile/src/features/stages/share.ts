import type { StageSummary } from '@group-savings/core';
import { wonText } from '@group-savings/core';

import { i18n } from '@/locales';
import { shareLink } from '@/services/share';

export function shareStage({ id, name, months, payout }: StageSummary): Promise<void> {
  const invitation = i18n.t('stages.detail.invitation', { name, months, payout: wonText(payout) });
  return shareLink(`/stages/${id}`, invitation);
}
