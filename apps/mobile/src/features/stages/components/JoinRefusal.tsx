import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Refusal } from '@/components';
import type { ApiFailure } from '@/services/failure';

const WAYS_ON = [
  { code: 'not_verified', label: 'common.verifyFirst.action', path: '/identity' },
  { code: 'in_arrears', label: 'stages.join.repay', path: '/arrears' },
  { code: 'already_joined', label: 'stages.mine', path: '/stages/mine' },
  { code: 'position_limit', label: 'stages.mine', path: '/stages/mine' },
  { code: 'not_recruiting', label: 'stages.detail.others', path: '/stages' },
] as const;

interface Props {
  error: ApiFailure;
  onClose: () => void;
}

/** Why a position was refused, with a button to what can be done about it. */
export function JoinRefusal({ error, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const way = WAYS_ON.find(({ code }) => code === error.code);
  return (
    <>
      <Refusal error={error} />
      <Button
        label={t(way?.label ?? 'stages.join.another')}
        onPress={() => {
          onClose();
          if (way) router.navigate(way.path);
        }}
      />
    </>
  );
}
