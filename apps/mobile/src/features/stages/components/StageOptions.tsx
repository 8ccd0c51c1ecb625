import type { Stage } from '@group-savings/core';
import { isForming } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components';
import { Card, ConfirmSheet, ListRow, Loaded, Sheet, Text } from '@/components';
import { useDates, useRead, useWrite } from '@/hooks';

import { Terms } from './Terms';

function AgreedTerms({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [open, setOpen] = useState(false);
  const consent = useRead('getStageConsent', { params: { id } }, { enabled: open });
  const title = t('stages.detail.agreed');
  return (
    <>
      <ListRow icon="file-sign" title={title} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Loaded query={consent}>
          {({ terms, at }) => (
            <>
              <Terms terms={terms} />
              <Text variant="label" tone="subtle">
                {t('stages.detail.agreedAt', { day: dates.fullDay(at), time: dates.time(at) })}
              </Text>
            </>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}

interface ExitProps {
  id: string;
  route: 'leaveStage' | 'cancelStage';
  icon: IconName;
}

function Exit({ id, route, icon }: ExitProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const write = useWrite(route, { done: t(`stages.${route}.done`), onSuccess: close });
  const title = t(`stages.${route}.action`);
  return (
    <>
      <ListRow icon={icon} tone="late" title={title} onPress={() => setOpen(true)} />
      <ConfirmSheet
        danger
        open={open}
        onClose={close}
        title={title}
        body={t(`stages.${route}.body`)}
        confirmLabel={t(`stages.${route}.confirm`)}
        write={write}
        onConfirm={() => write.send({ params: { id } })}
      />
    </>
  );
}

export function StageOptions({ stage, myId }: { stage: Stage; myId?: string }): ReactNode {
  const { t } = useTranslation();
  const { id, status, creatorId } = stage;
  const holders = stage.positions.flatMap(({ memberId }) => memberId ?? []);
  const joined = holders.some((holder) => holder === myId);
  const mineAlone = creatorId === myId && holders.every((holder) => holder === myId);
  return (
    <Card flush>
      <ListRow
        icon="shield-check-outline"
        title={t('stages.detail.protection')}
        onPress={() => router.push('/assurance')}
      />
      {joined && <AgreedTerms id={id} />}
      {isForming(status) && joined && <Exit id={id} route="leaveStage" icon="exit-to-app" />}
      {isForming(status) && mineAlone && <Exit id={id} route="cancelStage" icon="cancel" />}
    </Card>
  );
}
