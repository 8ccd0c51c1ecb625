import type { Position, Stage } from '@group-savings/core';
import { positionTerms } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal, Sheet } from '@/components';
import { useWrite } from '@/hooks';

import { JoinRefusal } from './JoinRefusal';
import { Consent } from './Terms';

interface Props {
  stage: Stage;
  position: Position;
  onClose: () => void;
}

export function JoinSheet({ stage, position, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { id } = stage;
  const { index } = position;
  const join = useWrite('joinStage', {
    done: t('stages.join.done'),
    onError: isRefusal,
    onSuccess() {
      onClose();
      router.push(`/stages/${id}/mine`);
    },
  });
  const refusal = join.error && isRefusal(join.error) && join.error;

  return (
    <Sheet
      open
      onClose={onClose}
      title={refusal ? t('stages.join.refused') : t('stages.position', { index })}>
      {refusal ? (
        <JoinRefusal error={refusal} onClose={onClose} />
      ) : (
        <Consent
          terms={positionTerms(stage, position)}
          startsStage={stage.freePositions === 1}
          label={t('stages.join.confirm')}
          write={join}
          onPress={() => join.send({ params: { id }, body: { position: index, consent: true } })}
        />
      )}
    </Sheet>
  );
}
