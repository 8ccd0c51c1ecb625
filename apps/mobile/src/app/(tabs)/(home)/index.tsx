import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

export default function TabRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen root title={t('common.tabs.home')} />;
}
