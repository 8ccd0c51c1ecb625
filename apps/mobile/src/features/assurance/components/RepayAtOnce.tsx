import type { Arrears, RepaymentSource } from '@group-savings/core';
import { sum, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fact, isRefusal, Section, Sheet, Text } from '@/components';
import { AmountForm } from '@/features/wallet/components/AmountForm';
import { useOnline, useWrite } from '@/hooks';
import { toast } from '@/services/toast';

interface Funds {
  source: RepaymentSource;
  has: number;
}

interface SheetProps extends Funds {
  arrears: number;
  onClose: () => void;
}

function RepaySheet({ source, has, arrears, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const most = Math.min(has, arrears);
  const repay = useWrite('repayArrears', {
    onError: isRefusal,
    onSuccess: ({ repaid }) => {
      onClose();
      toast.success(t('assurance.arrears.repaid', { amount: wonText(repaid) }));
    },
  });
  return (
    <Sheet open title={t(`assurance.arrears.from.${source}`)} onClose={onClose}>
      <Card tone="subtle">
        <Fact label={t('assurance.arrears.owed')} value={wonText(arrears)} />
        <Fact label={t(`assurance.arrears.source.${source}`)} value={wonText(has)} />
        <Text variant="label" tone="subtle">
          {t(`assurance.arrears.effect.${source}`)}
        </Text>
      </Card>
      <AmountForm
        initial={most}
        most={most}
        sendLabel={t('assurance.arrears.repay')}
        write={repay}
        onSend={(amount) => repay.send({ body: { source, amount } })}
      />
    </Sheet>
  );
}

/** Offers only the sources that hold money. */
export function RepayAtOnce({ arrears, walletBalance, heldPayouts }: Arrears): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [chosen, setChosen] = useState<RepaymentSource>();
  const sources: Funds[] = [
    { source: 'held_payout', has: sum(heldPayouts.map(({ amount }) => amount)) },
    { source: 'wallet', has: walletBalance },
  ];
  const offered = sources.filter(({ has }) => has > 0);
  const opened = offered.find(({ source }) => source === chosen);
  if (offered.length === 0) return null;

  return (
    <Section title={t('assurance.arrears.atOnce')}>
      {offered.map(({ source, has }) => (
        <Card key={source}>
          <Fact label={t(`assurance.arrears.source.${source}`)} value={wonText(has)} />
          <Button
            variant="tonal"
            label={t(`assurance.arrears.from.${source}`)}
            disabled={!online}
            onPress={() => setChosen(source)}
          />
        </Card>
      ))}
      {opened && <RepaySheet {...opened} arrears={arrears} onClose={() => setChosen(undefined)} />}
    </Section>
  );
}
