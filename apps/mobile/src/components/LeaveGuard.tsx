import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './Sheet';

export const goesBack = ({ type }: NavigationAction): boolean => ['GO_BACK', 'POP'].includes(type);

/** Asks before going back. Moving on after a save is let through. */
export function LeaveGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove(true, ({ data: { action } }) =>
    goesBack(action) ? setHeld(action) : navigation.dispatch(action)
  );

  return (
    <ConfirmSheet
      danger
      open={held !== undefined}
      onClose={() => setHeld(undefined)}
      title={t('common.unsaved.title')}
      body={t('common.unsaved.body')}
      confirmLabel={t('common.unsaved.leave')}
      onConfirm={() => held && navigation.dispatch(held)}
    />
  );
}
