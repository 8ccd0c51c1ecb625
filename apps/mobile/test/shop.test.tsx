import { orderItem } from '@group-savings/core';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { fillBasket, useBaskets } from '@/features/shop/baskets';
import { Cart } from '@/features/shop/components/Cart';
import { Checkout } from '@/features/shop/components/Checkout';
import { CollectionDetail } from '@/features/shop/components/CollectionDetail';
import { OrderDetail } from '@/features/shop/components/OrderDetail';
import { OrderList } from '@/features/shop/components/OrderList';
import { ProductDetail } from '@/features/shop/components/ProductDetail';
import { ShopFront } from '@/features/shop/components/ShopFront';

import { fill, member, pass, press, renderScreen, service, unreachable } from './support';

const page = (...items) => ({ items, nextCursor: null });
const buttonNamed = (name) => screen.findByRole('button', { name });

const tumbler = {
  id: 'tumbler',
  name: 'Tumbler',
  description: 'Keeps coffee warm.',
  price: 20_000,
  listPrice: 28_000,
  stock: 2,
  images: ['/pictures/front', '/pictures/close'],
  options: ['Sip lid', 'Straw lid'],
  memberOnly: true,
  collectionId: 'cafe',
  onSale: true,
};
const listDeals = page({ id: 'cafe', title: 'Home café', products: [tumbler] });

const order = {
  id: 'order',
  number: 100_001,
  status: 'paid',
  items: [orderItem(tumbler, 1)],
  total: 20_000,
  pointsUsed: 5000,
  cardAmount: 15_000,
  walletAmount: 0,
  cardStatus: 'approved',
  cardLast4: '4242',
  recipient: 'Test Member',
  phone: '+821012345678',
  postalCode: '04524',
  address: '1 Sample-ro, Seoul',
  createdAt: service.now,
  expiresAt: '2027-02-01T10:12:05+09:00',
  paidAt: service.now,
};

function renderCheckout(pointBalance, answers = {}) {
  fillBasket('cart', order.items);
  return renderScreen(<Checkout basketName="cart" />, {
    answers: {
      getMe: { ...member, pointBalance },
      listProducts: page(tumbler),
      listOrders: page(order),
      placeOrder: order,
      ...answers,
    },
  });
}

test('the shop shows today’s deals, and narrows to member-only products', async () => {
  const server = await renderScreen(<ShopFront />, {
    answers: { listDeals, listProducts: page(tumbler) },
  });
  expect(await screen.findByText('Home café')).toBeTruthy();
  await press('Members only', 'checkbox');
  expect(server.calls('listProducts').at(-1).query.memberOnly).toBe(true);
  expect(await buttonNamed(/Tumbler/)).toHaveTextContent(/28%₩20,000.*Free shipping/);
});

test('a collection lists its own products', async () => {
  const server = await renderScreen(<CollectionDetail id="cafe" />, {
    answers: { listDeals, listProducts: page(tumbler) },
  });
  await press(/Tumbler/);
  expect(server.calls('listProducts')[0].query.collectionId).toBe('cafe');
  expect(server.path()).toBe('/shop/products/tumbler');
});

test('an unverified account is led from a locked product to the identity check', async () => {
  const server = await renderScreen(<ProductDetail id="tumbler" />, {
    answers: { getProduct: tumbler, getMe: { ...member, verified: false } },
    language: 'ko',
  });
  expect(screen.queryByText('바로 구매')).toBeNull();
  await press('본인 인증하고 구매하기');
  expect(server.path()).toBe('/identity');
});

test('the cart takes the chosen option, and no more than the stock', async () => {
  await renderScreen(<ProductDetail id="tumbler" />, { answers: { getProduct: tumbler } });
  await press('Straw lid', 'radio');
  await press('One more');
  expect(await buttonNamed('One more')).toBeDisabled();
  await press('Add to cart');
  await press('Add to cart');
  expect(useBaskets.getState().cart).toMatchObject([{ option: 'Straw lid', qty: 2 }]);
});

test('the cart points out what has run short or changed in price', async () => {
  fillBasket('cart', [orderItem({ ...tumbler, price: 18_000 }, 3)]);
  await renderScreen(<Cart />, { answers: { listProducts: page(tumbler) } });
  expect(await buttonNamed('Check out ₩60,000')).toBeDisabled();
  await press('One fewer');
  expect(screen.getByText('The price has changed from ₩18,000 to ₩20,000.')).toBeTruthy();
  expect(await buttonNamed('Check out ₩40,000')).toBeEnabled();
});

test('checkout sends a card typed with hyphens, and repeats a failed try under one key', async () => {
  const server = await renderCheckout(5000, { placeOrder: unreachable });
  await press('Use all');
  await fill('Card number', '4242-4242-4242-4242');
  await fill('Expiry date', '1230');
  await fill('CVC', '123');
  await press('Pay ₩15,000');
  server.answers.placeOrder = order;
  act(() => onlineManager.setOnline(true));
  await pass();
  await press('Pay ₩15,000');

  expect(server.calls('placeOrder')[1].body).toMatchObject({
    items: [{ productId: 'tumbler', qty: 1, shownPrice: 20_000 }],
    pointsUsed: 5000,
    postalCode: '04524',
    card: { number: '4242424242424242', expiry: '12/30' },
  });
  const keys = server.headers('placeOrder').map((headers) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(server.path()).toBe('/shop/orders/order');
  expect(useBaskets.getState().cart).toEqual([]);
});

test('points that leave under ₩100 are explained, and points that cover all need no card', async () => {
  const server = await renderCheckout(25_000);
  await fill('Points to use', '19,950');
  expect(await screen.findByText(/A card cannot pay less than ₩100/)).toBeTruthy();
  await press('Use all');
  await press('Pay with points');
  expect(server.calls('placeOrder')).toMatchObject([{ body: { pointsUsed: 20_000 } }]);
  expect(server.calls('placeOrder')[0].body.card).toBeUndefined();
});

test('wallet money held back for arrears cannot pay', async () => {
  await renderCheckout(0, { getWallet: { balance: 50_000, available: 12_000 } });
  await press('Wallet', 'radio');
  expect(await screen.findByText('₩38,000 is held back for your arrears.')).toBeTruthy();
  expect(await buttonNamed('Pay ₩20,000')).toBeDisabled();
});

test('a declined order shows the time left, and takes another card', async () => {
  const getOrder = { ...order, status: 'pending_payment', cardStatus: 'declined', paidAt: null };
  const server = await renderScreen(<OrderDetail id="order" />, {
    answers: { getOrder, payOrder: order },
  });
  expect(await screen.findByText('12:05')).toBeTruthy();
  await press('Pay another way');
  await press('Fill in a test card');
  await press('Pay ₩15,000');
  expect(server.calls('payOrder')).toMatchObject([{ body: { card: { cvc: '123' } } }]);
});

test('cancelling first shows what comes back', async () => {
  const server = await renderScreen(<OrderDetail id="order" />, {
    answers: { getOrder: order, cancelOrder: order },
  });
  await press('Cancel order');
  expect(screen.getByText('+₩15,000')).toBeTruthy();
  expect(screen.getByText('+5,000P')).toBeTruthy();
  await press('Cancel and refund');
  expect(server.calls('cancelOrder')).toHaveLength(1);
});

test('the list of orders gives each one’s status and total', async () => {
  await renderScreen(<OrderList />, { answers: { listOrders: page(order) } });
  expect(await buttonNamed(/Tumbler/)).toHaveTextContent(/Paid.*₩20,000Free shipping/);
});
