import type { PositionTerms } from '@group-savings/core';
import { rateText, wonText } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Action } from '@/components';
import { Amount, Button, Checkbox, Fact, Note, Text } from '@/components';
import type { WriteState } from '@/hooks';
import { useDates } from '@/hooks';

import { usePayoutDayText } from '../hooks/useHolidays';

export function Terms({ terms }: { terms: PositionTerms }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const payoutDayText = usePayoutDayText();
  const { payout, monthlyDeposit, netResult, dailyLateRate, dueDay } = terms;
  return (
    <View className="gap-3">
      <View>
        <Text variant="label" tone="subtle">
          {t('stages.terms.youGet', { day: payoutDayText(terms.payoutDay) })}
        </Text>
        <Amount variant="hero" tone="gain" value={payout} />
      </View>
      <Fact
        label={t('stages.terms.firstPayment')}
        value={wonText(terms.firstPayment)}
        hint={t('stages.terms.firstPaymentHint', {
          deposit: wonText(monthlyDeposit),
          fee: wonText(terms.fee),
          day: dates.fullDay(terms.firstDueOn),
        })}
      />
      <Fact
        label={t('stages.terms.monthly')}
        value={wonText(monthlyDeposit)}
        hint={t('stages.terms.monthlyHint', {
          times: terms.months - 1,
          dueDay,
          day: dates.fullDay(terms.lastDueOn),
        })}
      />
      <Fact
        label={t('stages.netResult')}
        value={<Amount signed value={netResult} />}
        hint={t('stages.terms.netHint', {
          payout: wonText(payout),
          paid: wonText(payout - netResult),
        })}
      />
      <Note tone="subtle" icon="clock-alert-outline" title={t('stages.terms.lateTitle')}>
        {t('stages.terms.late', {
          rate: rateText(dailyLateRate),
          perDay: wonText(Math.round(monthlyDeposit * dailyLateRate)),
        })}
      </Note>
    </View>
  );
}

interface ConsentProps extends Action {
  terms: PositionTerms;
  write: WriteState;
  startsStage?: boolean;
}

/** The terms, and a button that works once they are agreed to. */
export function Consent({ terms, startsStage, ...button }: ConsentProps): ReactNode {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState(false);
  return (
    <View className="gap-2">
      <Terms terms={terms} />
      <Text variant="label" bold={startsStage} tone={startsStage ? 'owed' : 'subtle'}>
        {t(startsStage ? 'stages.terms.bindingNow' : 'stages.terms.binding')}
      </Text>
      <Checkbox label={t('stages.terms.agree')} checked={agreed} onChange={setAgreed} />
      <Button disabled={!agreed} {...button} />
    </View>
  );
}
