import { memberWithWallet } from '../apps/server/test/support/money';
import { givePoints, pointsOf } from '../apps/server/test/support/points';
import { buy, gatewayRecord, newProduct, stockOf } from '../apps/server/test/support/shop';

import { button, checkScreen, expect, field, fillIdentity, openApp, seen, test } from './support';

const totals = (page) => page.getByRole('group', { name: 'Order total' });

async function fillCard(scope, number = '4242-4242-4242-4242') {
  await field(scope, 'Card number').fill(number);
  await field(scope, 'Expiry date').fill('1230');
  await scope.getByLabel('CVC').fill('123');
}

async function fillDelivery(page) {
  await field(page, 'Recipient').fill('Test Member');
  await field(page, 'Mobile number').fill('+82 10 1234 5678');
  await field(page, 'Postal code').fill('04524');
  await field(page, 'Address').fill('서울 중구 예시로 12, 101동 304호');
}

async function reachPayment(page, buyer, product, cardNumber?) {
  await openApp(page, buyer, `/shop/products/${product.id}`);
  await button(page, 'Buy now').click();
  await fillDelivery(page);
  await fillCard(page, cardNumber);
}

test('acceptance check 9: all 5,000 points leave ₩15,000 for the card, charged once and refunded on cancelling', async ({
  page,
  server,
}) => {
  const [member, product] = [await server.newMember(), await newProduct(server)];
  await givePoints(server, member, 5000);
  await reachPayment(page, member, product);
  await button(page, 'Use all').click();
  await expect(totals(page)).toContainText(/₩20,000.*Free shipping₩0.*−₩5,000.*₩15,000/);
  await checkScreen(page, 'checkout');

  await button(page, 'Pay ₩15,000').dblclick();
  await expect(seen(page, 'Your order is placed')).toBeVisible();
  await expect(totals(page)).toContainText(/Free shipping₩0.*Card ending 4242₩15,000/);
  expect(await gatewayRecord(server)).toEqual(['approved 15000']);
  expect((await member.call('listOrders')).items).toHaveLength(1);
  await checkScreen(page, 'order');

  await server.setFault('cards', 'down');
  await button(page, 'Cancel order').click();
  await checkScreen(page, 'order-cancel');
  await button(page, 'Cancel and refund').click();
  await expect(seen(page, /^The card company has not confirmed/)).toBeVisible();
  await server.setFault('cards', 'none');
  await server.jobs.runDue();
  await expect(seen(page, /^Confirmed\./)).toBeVisible();
  expect(await gatewayRecord(server)).toEqual(['refunded 15000']);
  expect(await pointsOf(member)).toBe(5000);
});

test('a declined card leaves time to try another', async ({ page, server }) => {
  const [account, product] = [await server.newAccount(), await newProduct(server)];
  await reachPayment(page, account, product, '4000 0000 0000 0002');
  await button(page, 'Pay ₩20,000').click();
  await expect(seen(page, 'Your card was declined')).toBeVisible();
  await expect(seen(page, '15:00')).toBeVisible();
  await checkScreen(page, 'order-declined');

  await button(page, 'Pay another way').click();
  await fillCard(page.getByRole('dialog'));
  await checkScreen(page, 'order-pay-again');
  await button(page, 'Pay ₩20,000').click();
  await expect(seen(page, 'Your order is placed')).toBeVisible();
  expect(await gatewayRecord(server)).toEqual(['declined 20000', 'approved 20000']);
});

test('checkout remembers the address, tells of a new price, and takes the wallet', async ({
  page,
  server,
}) => {
  const member = await memberWithWallet(server, 100_000);
  const product = await newProduct(server);
  await buy(member, product);
  await openApp(page, member, `/shop/products/${product.id}`);
  await button(page, 'Buy now').click();
  await expect(field(page, 'Postal code')).toHaveValue('04524');
  await page.getByRole('radio', { name: 'Wallet' }).click();
  await expect(seen(page, '₩80,000')).toBeVisible();

  await server.operator.call('updateProduct', { params: product, body: { price: 22_000 } });
  await button(page, 'Pay ₩20,000').click();
  await expect(seen(page, /now costs ₩22,000. Nothing was charged/)).toBeVisible();
  await checkScreen(page, 'checkout-wallet');
  await button(page, 'Pay ₩22,000').click();
  await expect(totals(page)).toContainText('Paid from wallet₩22,000');
  expect((await member.call('getMe')).walletBalance).toBe(78_000);
});

test('an order whose answer was lost is shown, not placed again', async ({ page, server }) => {
  const [account, product] = [await server.newAccount(), await newProduct(server, { stock: 1 })];
  await reachPayment(page, account, product);
  await page.route(`${server.url}/orders`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Pay ₩20,000').click();
  await expect(seen(page, 'Your order is placed')).toBeVisible();
  expect(await gatewayRecord(server)).toEqual(['approved 20000']);
});

test('offline, the shop still shows, and checkout waits for the connection', async ({
  page,
  server,
  context,
}) => {
  const product = await newProduct(server);
  await openApp(page, await server.newAccount(), '/shop');
  await button(page, /Tumbler/).click();
  await button(page, 'Add to cart').click();

  await context.setOffline(true);
  await expect(seen(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Buy now')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(button(page, /Tumbler/)).toContainText('Free shipping');
  await button(page, 'Cart, 1 item').click();
  await expect(button(page, 'Check out ₩20,000')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Check out ₩20,000').click();
  await fillDelivery(page);
  await fillCard(page);
  await context.setOffline(true);
  await expect(button(page, 'Pay ₩20,000')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Pay ₩20,000').click();
  await expect(seen(page, 'Your order is placed')).toBeVisible();
  expect(await stockOf(server, product)).toBe(4);
});

test.describe('in the demo shop', () => {
  test.use({ demo: true });

  test('a member-only product unlocks on verifying, and goes through the cart', async ({
    page,
    server,
  }) => {
    await openApp(page, await server.newAccount(), '/shop');
    await expect(page.getByRole('heading', { name: 'Home café' })).toBeVisible();
    await checkScreen(page, 'shop');
    await page.getByRole('checkbox', { name: 'Members only' }).click();
    await expect(button(page, /Steel tumbler/)).toBeHidden();
    await checkScreen(page, 'shop-members');
    await page.getByRole('searchbox').fill('돼지저금통');
    await expect(button(page, /Free shipping/)).toHaveCount(1);
    await button(page, /Piggy bank/).click();
    await expect(seen(page, 'Only members can buy this')).toBeVisible();
    await expect(button(page, 'Buy now')).toBeHidden();
    await checkScreen(page, 'product-locked');

    await button(page, 'Verify identity to buy').click();
    await fillIdentity(page, '110123456789');
    await button(page, 'Verify').click();
    await expect(page.getByRole('heading', { name: 'Piggy bank' })).toBeVisible();
    await button(page, 'Add to cart').click();

    await page.goto(`${server.url}/app/shop`);
    await button(page, /^See all/)
      .first()
      .click();
    await button(page, /Steel tumbler/).click();
    await checkScreen(page, 'product');
    await page.getByRole('radio', { name: 'Straw lid' }).click();
    await button(page, 'One more').click();
    await button(page, 'Add to cart').click();
    await button(page, 'Cart, 2 items').click();
    await checkScreen(page, 'cart');

    await button(page, 'Check out ₩52,000').click();
    await button(page, 'Pay ₩52,000').click();
    await expect(seen(page, 'A postal code has five digits.')).toBeVisible();
    await checkScreen(page, 'checkout-errors');
    await fillDelivery(page);
    await button(page, 'Fill in a test card').click();
    await button(page, 'Pay ₩52,000').click();
    await expect(seen(page, 'Your order is placed')).toBeVisible();
    await expect(seen(page, /Straw lid · Qty\s2/)).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Browse the shop').click();
    await button(page, 'My orders').click();
    await expect(button(page, /Piggy bank and 1 more/)).toContainText('₩52,000');
    await checkScreen(page, 'orders');
  });
});
