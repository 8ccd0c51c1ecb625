import type { TableRow } from '@group-savings/core';
import { trueRates, trueRateText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact, Note, Text } from '@/components';

interface Props {
  stage: { payout: number; fee: number; positions: TableRow[] };
}

export function TrueRates({ stage }: Props): ReactNode {
  const { t } = useTranslation();
  const { firstPays, lastEarns } = trueRates(stage, stage.positions);
  const yearly = (rate: number): string => t('stages.rates.yearly', { rate: trueRateText(rate) });
  const lastLoses = stage.positions.every(({ netResult }) => netResult < 0);
  return (
    <>
      <Fact label={t('stages.rates.pays', { index: 1 })} value={yearly(firstPays)} />
      <Fact
        label={t(lastLoses ? 'stages.rates.loses' : 'stages.rates.earns', {
          index: stage.positions.length,
        })}
        value={yearly(lastEarns)}
      />
      <Text variant="caption" tone="subtle">
        {t('stages.rates.note')}
      </Text>
    </>
  );
}

export function RateCapFlag({ stage, advice }: Props & { advice?: string }): ReactNode {
  const { t } = useTranslation();
  const { firstPays, overCap } = trueRates(stage, stage.positions);
  if (!overCap) return null;
  return (
    <Note tone="owed" icon="alert-outline" title={t('stages.rates.overCapTitle')}>
      {t('stages.rates.overCap', { rate: trueRateText(firstPays) })} {advice}
    </Note>
  );
}
