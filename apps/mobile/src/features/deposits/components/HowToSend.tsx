import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, isRefusal, Loaded, Sheet, Text } from '@/components';
import { AmountForm } from '@/features/wallet/components/AmountForm';
import { useMe, useOnline, useService, useWrite } from '@/hooks';
import { copyText } from '@/services/share';

import { VirtualAccount } from './VirtualAccount';

function TestTransfer({ amount, onClose }: { amount: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const transfer = useWrite('sendTestTransfer', {
    onSuccess: onClose,
    onError: isRefusal,
    done: t('myStage.testTransfer.done'),
  });
  return (
    <Sheet open title={t('myStage.testTransfer.title')} onClose={onClose}>
      <Text variant="label" tone="subtle">
        {t('myStage.testTransfer.body')}
      </Text>
      <AmountForm
        initial={amount}
        sendLabel={t('myStage.testTransfer.send')}
        write={transfer}
        onSend={(typed) => transfer.send({ body: { amount: typed } })}
      />
    </Sheet>
  );
}

/** The virtual account to pay `amount` into, and in the sandbox a way to pay it. */
export function HowToSend({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const sandbox = useService()?.sandbox;
  const [testing, setTesting] = useState(false);

  return (
    <Loaded query={me}>
      {(owner) => (
        <>
          <VirtualAccount owner={owner} copyButton={false} className="rounded-xl bg-well p-3" />
          <Text variant="caption" tone="subtle">
            {t('myStage.send.advice')}
          </Text>
          <Button
            icon="content-copy"
            label={t('myStage.account.copy')}
            onPress={() => copyText(owner.virtualAccountNo ?? '', t('myStage.account.copied'))}
          />
          {sandbox && (
            <Button
              variant="tonal"
              icon="flask-outline"
              label={t('myStage.testTransfer.title')}
              disabled={!online}
              onPress={() => setTesting(true)}
            />
          )}
          {testing && <TestTransfer amount={amount} onClose={() => setTesting(false)} />}
        </>
      )}
    </Loaded>
  );
}
