import type { Audience, NewStage } from '@group-savings/core';
import {
  AUDIENCES,
  DEFAULT_DUE_DAY,
  defaultStartMonth,
  MAX_STAGE_NAME_LENGTH,
  newStageInput,
  positionTerms,
} from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, Card, Chip, FieldFrame, isRefusal, Screen, Sheet, TextField } from '@/components';
import type { Write } from '@/hooks';
import { useShapeForm, useToday, useVerifyFirst, useWrite } from '@/hooks';

import type { DraftControl } from '../hooks/useDraft';
import { useDraft } from '../hooks/useDraft';

import { DateFields, MonthsField, PayoutField, RateField } from './draftFields';
import { DraftRange, DraftTable } from './DraftTable';
import { JoinRefusal } from './JoinRefusal';
import { Consent } from './Terms';

const PRESETS: Record<Audience, NewStage> = {
  quick: { payout: 3_000_000, months: 12, annualRate: 0.08, creatorPosition: 1 },
  plan: { payout: 2_000_000, months: 10, annualRate: 0.06, creatorPosition: 7 },
  returns: { payout: 3_600_000, months: 12, annualRate: 0.12, creatorPosition: 12 },
};

interface OwnPositionProps {
  control: DraftControl;
  body: NewStage;
  create: Write<'createStage'>;
  onClose: () => void;
}

/** A creator who takes a position agrees to its terms, as anyone who joins does. */
function OwnPositionSheet({ control, body, create, onClose }: OwnPositionProps): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(control);
  const position = draft?.positions.find(({ index }) => index === body.creatorPosition);
  if (!draft || !position) return null;
  return (
    <Sheet open onClose={onClose} title={t('stages.position', { index: position.index })}>
      {create.error && isRefusal(create.error) ? (
        <JoinRefusal error={create.error} onClose={onClose} />
      ) : (
        <Consent
          terms={positionTerms(draft, position)}
          label={t('stages.create.confirm')}
          write={create}
          onPress={() => create.send({ body })}
        />
      )}
    </Sheet>
  );
}

export function NewStageForm(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const verifyFirst = useVerifyFirst();
  const [toAgree, setToAgree] = useState<NewStage>();
  const startMonth = defaultStartMonth(today);
  const form = useShapeForm(newStageInput, {
    name: '',
    payout: 1_000_000,
    months: 10,
    annualRate: 0.06,
    startMonth,
    dueDay: DEFAULT_DUE_DAY,
    creatorPosition: null,
  });
  const { control, getFieldState, resetField } = form;

  // The server's date can arrive after the form has opened.
  useEffect(() => {
    if (!getFieldState('startMonth').isDirty)
      resetField('startMonth', { defaultValue: startMonth });
  }, [startMonth, getFieldState, resetField]);

  const create = useWrite('createStage', {
    form,
    done: t('stages.create.done'),
    onSuccess: ({ id }) => router.replace(`/stages/${id}`),
    onError(error) {
      if (error.code === 'bad_input') setToAgree(undefined);
      return toAgree !== undefined && isRefusal(error);
    },
  });

  const submit = form.handleSubmit((body) => {
    Keyboard.dismiss();
    create.reset();
    verifyFirst(() => (body.creatorPosition ? setToAgree(body) : create.send({ body })));
  });

  return (
    <Screen
      title={t('stages.create.title')}
      unsaved={form.formState.isDirty}
      footer={
        <>
          <DraftRange control={control} />
          <Button label={t('stages.create.submit')} write={create} onPress={submit} />
        </>
      }>
      <FieldFrame label={t('stages.create.presets')}>
        <View
          role="group"
          aria-label={t('stages.create.presets')}
          className="flex-row flex-wrap gap-2">
          {AUDIENCES.map((audience) => (
            <Chip
              key={audience}
              label={t(`stages.audience.${audience}.name`)}
              onPress={() =>
                form.reset(
                  { ...form.getValues(), ...PRESETS[audience] },
                  { keepDefaultValues: true }
                )
              }
            />
          ))}
        </View>
      </FieldFrame>
      <Card>
        <PayoutField control={control} />
        <MonthsField control={control} />
        <RateField control={control} />
      </Card>
      <TextField
        control={control}
        name="name"
        label={t('stages.create.name')}
        placeholder={t('stages.create.nameExample')}
        maxLength={MAX_STAGE_NAME_LENGTH}
      />
      <DateFields control={control} today={today} />
      <DraftTable control={control} />
      {toAgree && (
        <OwnPositionSheet
          control={control}
          body={toAgree}
          create={create}
          onClose={() => setToAgree(undefined)}
        />
      )}
    </Screen>
  );
}
