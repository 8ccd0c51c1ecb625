import { wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Fact, Note, Section, Text } from '@/components';

import type { DraftControl } from '../hooks/useDraft';
import { useDraft } from '../hooks/useDraft';

import { DepositTable } from './DepositTable';
import { RateCapFlag, TrueRates } from './TrueRates';

/** The table in one line, which stays in view while the sliders hide the rest. */
export function DraftRange({ control }: { control: DraftControl }): ReactNode {
  const { t } = useTranslation();
  const deposits = useDraft(control)?.positions.map(({ monthlyDeposit }) => monthlyDeposit);
  const ends = new Set(deposits && [Math.min(...deposits), Math.max(...deposits)]);
  return (
    <Fact label={t('stages.monthlyDeposit')} value={[...ends].map(wonText).join(' – ') || '—'} />
  );
}

/** Follows the form by itself, so that a moving slider redraws nothing else. */
export function DraftTable({ control }: { control: DraftControl }): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(control);
  const { value: own, onChange } = useController({ control, name: 'creatorPosition' }).field;
  if (!draft) return <Note tone="owed">{t('hints.stage_payout')}</Note>;

  const unpick = { label: t('stages.create.unpick'), onPress: () => onChange(null) };
  return (
    <>
      <RateCapFlag stage={draft} advice={t('stages.rates.overCapAdvice')} />
      <Section title={t('stages.table.title')} action={own ? unpick : undefined}>
        <Text variant="label" tone="subtle">
          {t('stages.create.pick')}
        </Text>
        <DepositTable
          stage={draft}
          marked={own}
          holderText={({ index }) => (index === own ? t('stages.table.you') : undefined)}
          onPick={onChange}
        />
      </Section>
      <Card>
        <TrueRates stage={draft} />
      </Card>
    </>
  );
}
