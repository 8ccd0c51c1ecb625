import { useTranslation } from 'react-i18next';

import { useSocketEvent } from '@/hooks';
import { toast } from '@/services/toast';

export function useShareRewards(): void {
  const { t } = useTranslation();
  useSocketEvent('box:opened', ({ nickname, points }) => {
    const news = points > 0 ? 'friendOpened' : 'friendOpenedPastLimit';
    toast.success(t(`points.boxes.${news}`, { nickname, points }));
  });
}
