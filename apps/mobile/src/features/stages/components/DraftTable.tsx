import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Note, Section, Text } from '@/components';

import type { DraftControl } from '../hooks/useDraft';
import { useDraft } from '../hooks/useDraft';

import { DepositTable } from './DepositTable';
import { RateCapFlag, TrueRates } from './TrueRates';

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
