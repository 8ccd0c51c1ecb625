import type { Me, Order } from '@group-savings/core';
import { mobileNumberText, orderTotal, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, isRefusal, Loaded, Note, Refusal, Screen, Section, Text } from '@/components';
import { useMe, useRead, useShapeForm, useWrite } from '@/hooks';
import { toast } from '@/services/toast';

import type { BasketName } from '../baskets';
import { fillBasket, lineKey } from '../baskets';
import type { Basket } from '../hooks/useBasket';
import { useBasket } from '../hooks/useBasket';
import { BLANK_PAYMENT, checkoutForm, pointsCounted } from '../paymentForm';

import { DeliveryFields, PointsField } from './CheckoutFields';
import { ItemRow } from './ItemRow';
import { LineNotes } from './LineNotes';
import { NothingHere } from './NothingHere';
import { PayButton } from './PayButton';
import { PaymentFields } from './PaymentFields';
import { Totals } from './Totals';

interface FormProps {
  basket: Basket;
  me: Me;
  lastOrder: Order | undefined;
}

function showPlacedOrder(id: string, basketName: BasketName): void {
  router.replace(`/shop/orders/${id}`);
  fillBasket(basketName, []);
}

function CheckoutForm({ basket, me, lastOrder }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { lines, total, orderable } = basket;
  const form = useShapeForm(checkoutForm(total, me.pointBalance), {
    recipient: lastOrder?.recipient ?? me.name ?? '',
    phone: mobileNumberText(lastOrder?.phone ?? me.phone ?? ''),
    postalCode: lastOrder?.postalCode ?? '',
    address: lastOrder?.address ?? '',
    pointsUsed: '',
    ...BLANK_PAYMENT,
  });
  const typedPoints = useWatch({ control: form.control, name: 'pointsUsed' });
  const pointsUsed = pointsCounted(typedPoints, total, me.pointBalance);
  const due = total - pointsUsed;

  const place = useWrite('placeOrder', {
    form,
    onError: isRefusal,
    onSuccess: ({ id }) => showPlacedOrder(id, basket.name),
  });

  // An order whose answer was lost turns up in the list, and must not be placed a second time.
  const [earlierOrderId] = useState(lastOrder?.id);
  const recoveredId =
    place.error?.temporary &&
    lastOrder?.id !== earlierOrderId &&
    lastOrder?.total === total &&
    lastOrder.id;
  useEffect(() => {
    if (!recoveredId) return;
    toast.withdrawRetry();
    showPlacedOrder(recoveredId, basket.name);
  }, [recoveredId, basket.name]);

  const items = lines.map(({ productId, qty, option, price }) => ({
    productId,
    qty,
    option,
    shownPrice: price,
  }));
  const pay = form.handleSubmit((details) => place.send({ body: { ...details, items } }));
  const totalBefore = orderTotal(lines.map((line) => ({ ...line, price: line.priceWhenAdded })));

  return (
    <FormProvider {...form}>
      <Screen
        title={t('shop.checkout.title')}
        unsaved={form.formState.isDirty}
        footer={
          <>
            {orderable ? (
              <Refusal error={place.error} />
            ) : (
              <Note tone="late">{t('shop.checkout.notOrderable')}</Note>
            )}
            {orderable && !place.error && total !== totalBefore && (
              <Text role="alert" variant="caption" tone="owed">
                {t('shop.cart.priceChanged', { was: wonText(totalBefore), now: wonText(total) })}
              </Text>
            )}
            <PayButton due={due} write={place} disabled={!orderable} onPress={pay} />
          </>
        }>
        {lines.map((line) => (
          <Card key={lineKey(line)}>
            <ItemRow item={line} />
            <LineNotes line={line} />
          </Card>
        ))}
        <Section title={t('shop.delivery.title')}>
          <DeliveryFields />
        </Section>
        <Section title={t('shop.checkout.points')}>
          <PointsField total={total} balance={me.pointBalance} />
        </Section>
        <Section title={t('shop.pay.method')}>
          {due > 0 ? (
            <Card>
              <PaymentFields due={due} />
            </Card>
          ) : (
            <Note tone="gain" icon="check-circle-outline">
              {t('shop.checkout.pointsCoverAll')}
            </Note>
          )}
        </Section>
        <Totals total={total} pointsUsed={pointsUsed} restLabel={t('shop.totals.toPay')} />
      </Screen>
    </FormProvider>
  );
}

export function Checkout({ basketName }: { basketName: BasketName }): ReactNode {
  const { t } = useTranslation();
  const basket = useBasket(basketName);
  const me = useMe();
  const orders = useRead('listOrders', { query: { limit: 1 } });
  // The form takes the last address once, so a cached answer would bring back an older one.
  const latest = orders.isFetchedAfterMount ? orders.data : undefined;

  if (basket.lines.length > 0 && me.data && latest) {
    return <CheckoutForm basket={basket} me={me.data} lastOrder={latest.items[0]} />;
  }
  return (
    <Screen title={t('shop.checkout.title')}>
      {basket.lines.length === 0 ? (
        <NothingHere place="cart" />
      ) : (
        <Loaded<unknown> query={latest ? me : { ...orders, data: latest }}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
