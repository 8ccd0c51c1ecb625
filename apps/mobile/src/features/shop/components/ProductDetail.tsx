import type { OrderItem, Product } from '@group-savings/core';
import { groupDigits, orderItem, orderTotal, unitsByProduct, wonText } from '@group-savings/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Chips,
  Fact,
  Loaded,
  Note,
  Screen,
  Section,
  Text,
} from '@/components';
import { useMe, useOnline, useRead } from '@/hooks';
import { toast } from '@/services/toast';

import { addToCart, fillBasket, useBaskets } from '../baskets';
import { useCartAction } from '../hooks/useCartAction';

import { Gallery } from './Gallery';
import { choiceText } from './ItemRow';
import { Price } from './Price';
import { MembersBadge, StockBadge } from './ProductMarks';
import { QuantityStepper } from './QuantityStepper';

function BuyBar({ line, stock }: { line: OrderItem; stock: number }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const inCart = useBaskets(({ cart }) => unitsByProduct(cart).get(line.productId) ?? 0);

  function add(): void {
    if (inCart + line.qty > stock) toast.error(t('shop.product.beyondStock', { inCart, stock }));
    else if (addToCart([line])) toast.success(t('shop.product.added'));
  }

  function buy(): void {
    fillBasket('buyNow', [line]);
    router.navigate('/shop/checkout?basket=buyNow');
  }

  return (
    <>
      <Fact label={choiceText(t, line)} value={wonText(orderTotal([line]))} />
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button variant="tonal" label={t('shop.product.add')} onPress={add} />
        </View>
        <View className="grow">
          <Button label={t('shop.product.buy')} disabled={!online} onPress={buy} />
        </View>
      </View>
    </>
  );
}

function Overview({ product, locked }: { product: Product; locked: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Gallery images={product.images} />
      <View className="gap-1">
        <View className="mb-1 flex-row flex-wrap gap-1">
          {product.memberOnly && <MembersBadge locked={locked} />}
          <Badge tone="gain" icon="truck-outline" label={t('shop.freeShipping')} />
          <StockBadge stock={product.stock} />
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {product.name}
        </Text>
        <Price full product={product} />
      </View>
      {locked && (
        <Note icon="lock-outline" title={t('shop.product.locked')}>
          {t('common.verifyFirst.body')}
        </Note>
      )}
    </>
  );
}

type Choice = Pick<OrderItem, 'qty' | 'option'>;

interface ChooserProps {
  product: Product;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

function Chooser({ product: { options, stock }, choice, onChange }: ChooserProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {options.length > 0 && (
        <View className="mb-2 gap-2">
          <Text bold variant="label">
            {t('shop.product.option')}
          </Text>
          <Chips
            label={t('shop.product.option')}
            options={options.map((value) => ({ value, label: value }))}
            value={choice.option}
            onChange={(option) => onChange({ ...choice, option })}
          />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Text bold variant="label">
            {t('shop.product.quantity')}
          </Text>
          <Text variant="caption" tone="subtle">
            {t('shop.product.inStock', { stock: groupDigits(stock) })}
          </Text>
        </View>
        <QuantityStepper
          value={choice.qty}
          stock={stock}
          onChange={(qty) => onChange({ ...choice, qty })}
        />
      </View>
    </Card>
  );
}

export function ProductDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRead('getProduct', { params: { id } });
  const locked = useMe().data?.verified === false && read.data?.memberOnly === true;
  const [{ qty, option }, setChoice] = useState<Choice>({ qty: 1, option: null });

  // Stock and options can change while the page is open.
  function lineOf(product: Product): OrderItem {
    const offered = product.options.find((each) => each === option);
    return orderItem(product, Math.min(qty, product.stock), offered);
  }

  function footerOf(product: Product): ReactNode {
    if (product.stock === 0) return <Note tone="subtle">{t('shop.product.soldOut')}</Note>;
    if (!locked) return <BuyBar line={lineOf(product)} stock={product.stock} />;
    return (
      <Button
        icon="lock-open-outline"
        label={t('shop.product.verify')}
        onPress={() => router.push('/identity')}
      />
    );
  }

  return (
    <Screen
      title={t('shop.product.title')}
      action={useCartAction()}
      onRefresh={read.refetch}
      footer={read.data && read.error?.code !== 'not_found' && footerOf(read.data)}>
      <Loaded query={read}>
        {(product) => (
          <>
            <Overview product={product} locked={locked} />
            {!locked && product.stock > 0 && (
              <Chooser product={product} choice={lineOf(product)} onChange={setChoice} />
            )}
            {product.description !== '' && (
              <Section title={t('shop.product.about')}>
                <Text>{product.description}</Text>
              </Section>
            )}
            <Note tone="subtle" icon="truck-outline" title={t('shop.alwaysFree')}>
              {t('shop.product.terms')}
            </Note>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
