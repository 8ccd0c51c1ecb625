import type { Order } from '@group-savings/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Note, Sheet } from '@/components';
import { useShapeForm, useWrite } from '@/hooks';

import { BLANK_PAYMENT, paymentForm } from '../paymentForm';

import { PayButton } from './PayButton';
import { PaymentFields } from './PaymentFields';
import { RefundFacts } from './RefundFacts';

export function PayAgain({ order: { id, total, pointsUsed } }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const due = total - pointsUsed;
  const form = useShapeForm(paymentForm(due), BLANK_PAYMENT);
  const pay = useWrite('payOrder', {
    form,
    onSuccess: ({ cardStatus }) => setOpen(cardStatus === 'declined'),
  });
  const submit = form.handleSubmit((body) => pay.send({ params: { id }, body }));

  return (
    <FormProvider {...form}>
      <Button label={t('shop.order.payAgain')} write={pay} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => {
          setOpen(false);
          form.reset();
        }}
        title={t('shop.order.payAgain')}
        footer={<PayButton due={due} write={pay} onPress={submit} />}>
        <PaymentFields due={due} />
        {pay.data?.cardStatus === 'declined' && (
          <Note tone="late">{t('shop.order.declinedAgain')}</Note>
        )}
      </Sheet>
    </FormProvider>
  );
}

export function CancelOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useWrite('cancelOrder', { done: t('shop.order.cancelled') });
  return (
    <>
      <Button
        variant="outlined"
        label={t('shop.order.cancel')}
        write={cancel}
        onPress={() => setAsking(true)}
      />
      <Sheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('shop.order.cancelTitle')}
        footer={
          <>
            <Button
              variant="danger"
              label={t('shop.order.cancelConfirm')}
              write={cancel}
              onPress={() => cancel.send({ params: { id: order.id } })}
            />
            <Button variant="text" label={t('shop.order.keep')} onPress={() => setAsking(false)} />
          </>
        }>
        <RefundFacts order={order} />
      </Sheet>
    </>
  );
}
