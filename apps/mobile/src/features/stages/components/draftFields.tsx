import type { Day } from '@group-savings/core';
import {
  BASIS_POINTS,
  LAST_DUE_DAY,
  lastDayToJoin,
  MAX_ANNUAL_RATE_BP,
  openStartMonths,
  parseWon,
  rateText,
  STAGE_MONTHS,
  STAGE_PAYOUT_WON,
  toBasisPoints,
  wonText,
} from '@group-savings/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField, Fact, FieldFrame, SelectField, useField } from '@/components';
import { useDates } from '@/hooks';

import type { DraftControl } from '../hooks/useDraft';

import { StepSlider } from './StepSlider';

const RATE_STEP_BP = 50;

interface Props {
  control: DraftControl;
}

export function PayoutField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, 'payout');
  const payout = parseWon(String(value)) ?? 0;
  const label = t('stages.payout');
  return (
    <View>
      <AmountField control={control} name="payout" label={label} />
      <StepSlider
        {...STAGE_PAYOUT_WON}
        label={label}
        text={wonText(payout)}
        value={payout}
        onChange={onChange}
      />
    </View>
  );
}

export function MonthsField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, 'months');
  const ownPosition = useField(control, 'creatorPosition');
  const [label, text] = [t('stages.duration'), t('stages.months', { months: value })];

  function change(months: number): void {
    if (Number(ownPosition.value) > months) ownPosition.onChange(months);
    onChange(months);
  }

  return (
    <View>
      <Fact strong label={label} value={text} />
      <StepSlider
        {...STAGE_MONTHS}
        label={label}
        text={text}
        value={Number(value)}
        onChange={change}
      />
    </View>
  );
}

export function RateField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(control, 'annualRate');
  const [label, text] = [t('stages.rate'), rateText(Number(value))];
  return (
    <View>
      <Fact strong label={label} value={text} />
      <StepSlider
        label={label}
        text={text}
        min={0}
        max={MAX_ANNUAL_RATE_BP}
        step={RATE_STEP_BP}
        value={toBasisPoints(Number(value))}
        onChange={(basisPoints) => onChange(basisPoints / BASIS_POINTS)}
      />
    </View>
  );
}

export function DateFields({ control, today }: Props & { today: Day }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const startMonth = useWatch({ control, name: 'startMonth' });
  const months = openStartMonths(today).map((value) => ({ value, label: dates.month(value) }));
  const days = Array.from({ length: LAST_DUE_DAY }, (_, before) => ({
    value: before + 1,
    label: t('stages.create.day', { day: before + 1 }),
  }));
  return (
    <FieldFrame
      hint={
        startMonth && t('stages.create.fillBy', { day: dates.fullDay(lastDayToJoin(startMonth)) })
      }>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[11rem]">
          <SelectField
            control={control}
            name="startMonth"
            label={t('stages.create.startMonth')}
            options={months}
          />
        </View>
        <View className="grow basis-[7.5rem]">
          <SelectField
            control={control}
            name="dueDay"
            label={t('stages.create.dueDay')}
            options={days}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
