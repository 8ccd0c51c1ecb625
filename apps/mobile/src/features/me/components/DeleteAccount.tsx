import type { DeletionObstacle } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { amountText, Button, Card, ListRow, Note, Sheet, Text } from '@/components';
import { useMe, useWrite } from '@/hooks';
import { endSession } from '@/stores/session';

/** Where each obstacle can be seen to. */
const SCREEN_FOR: Partial<Record<DeletionObstacle, string>> = {
  running_position: '/stages/mine',
  wallet_balance: '/wallet',
  arrears: '/arrears',
  prepaid_credit: '/wallet',
  held_payout: '/arrears',
  withdrawal_under_way: '/wallet',
  order_under_way: '/shop/orders',
};

export function DeleteAccount({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const points = useMe().data?.pointBalance ?? 0;
  const deletion = useWrite('deleteAccount', {
    onSuccess: endSession,
    onError: (error) => error.code === 'deletion_refused',
    done: t('account.deletion.done'),
    refreshes: [],
  });

  const visit = (path: string): void => {
    onClose();
    router.push(path);
  };

  if (deletion.error?.code === 'deletion_refused') {
    return (
      <Sheet open onClose={onClose} title={t('account.deletion.refused')}>
        <Card flush tone="subtle">
          {(deletion.error.details.obstacles as DeletionObstacle[]).map((obstacle) => {
            const path = SCREEN_FOR[obstacle];
            return (
              <ListRow
                key={obstacle}
                title={t(`account.deletion.obstacles.${obstacle}.what`)}
                subtitle={t(`account.deletion.obstacles.${obstacle}.next`)}
                onPress={path ? () => visit(path) : undefined}
              />
            );
          })}
        </Card>
      </Sheet>
    );
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.confirm')}
          write={deletion}
          onPress={deletion.send}
        />
      }>
      <Text tone="subtle">{t('account.deletion.body')}</Text>
      {points > 0 && (
        <Note tone="owed">
          {t('account.deletion.pointsLost', {
            points: amountText({ value: points, points: true }),
          })}
        </Note>
      )}
    </Sheet>
  );
}
