import { rateText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, Button, Chips, FieldFrame, Sheet } from '@/components';
import { useShapeForm } from '@/hooks';

import type { Filters } from '../filters';
import { filterShape, MONTH_RANGES, RATE_RANGES } from '../filters';

const AMOUNTS = ['maxMonthlyDeposit', 'minPayout', 'maxPayout'] as const;
const RANGES = [
  {
    name: 'months',
    label: 'stages.filters.months',
    texts: MONTH_RANGES.map((range) => range.join('–')),
  },
  {
    name: 'rate',
    label: 'stages.rate',
    texts: RATE_RANGES.map((range) => range.map(rateText).join('–').replace('%', '')),
  },
] as const;

interface Props {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useShapeForm(filterShape, filters);

  function apply(chosen: Filters): void {
    onApply(chosen);
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('stages.filters.title')}
      footer={
        <>
          <Button label={t('stages.filters.apply')} onPress={handleSubmit(apply)} />
          <Button
            compact
            variant="text"
            label={t('stages.filters.clear')}
            onPress={() => apply({})}
          />
        </>
      }>
      {AMOUNTS.map((name) => (
        <AmountField key={name} control={control} name={name} label={t(`stages.filters.${name}`)} />
      ))}
      {RANGES.map(({ name, label, texts }) => (
        <FieldFrame key={name} label={t(label)}>
          <Controller
            control={control}
            name={name}
            render={({ field }) => (
              <Chips<number | null>
                label={t(label)}
                options={[
                  { value: null, label: t('stages.filters.any') },
                  ...texts.map((text, value) => ({ value, label: text })),
                ]}
                value={field.value ?? null}
                onChange={field.onChange}
              />
            )}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}
