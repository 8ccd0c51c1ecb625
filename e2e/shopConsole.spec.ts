import { buy, gatewayRecord, stockOf } from '../apps/server/test/support/shop';

import {
  button,
  carryOut,
  checkScreen,
  expect,
  openApp,
  openConsole,
  rowWith,
  seen,
  test,
} from './support';

test('an operator lists a product as today’s deal, then ships and refunds its order', async ({
  page,
  context,
  server,
}) => {
  const member = await server.newMember();
  await openApp(page, member);
  const desk = await context.newPage();
  const dialog = desk.getByRole('dialog');
  const visit = (name) => desk.getByRole('link', { name }).first().click();
  await openConsole(desk, server.operator, 'products');
  await button(desk, 'Add a product').click();
  await dialog.getByLabel('Name').fill('Wool socks');
  await dialog.getByLabel('Price', { exact: true }).fill('₩9,900');
  await dialog.getByLabel('Stock').fill('1,200');
  await dialog.getByLabel('Options').fill(`Small\n${'Large'.repeat(20)}`);
  await dialog.getByLabel('Members only').check();
  await dialog.locator('[type=file]').setInputFiles('apps/mobile/src/assets/icon.png');
  await expect(dialog.locator('img')).toBeVisible();
  await button(dialog, 'Add a product').click();
  await expect(dialog.getByLabel('Options')).toHaveAttribute('aria-invalid', 'true');
  await dialog.getByLabel('Options').fill('Small\n\n Large \n');
  await button(dialog, 'Add a product').click();
  await carryOut(rowWith(desk, 'Wool socks'), 'Edit', { 'Change in stock': '-1,195' });

  await visit('Collections');
  await carryOut(desk, 'Add a collection', { Title: 'Warm feet', Date: '2027-01-11' });
  await button(desk, 'Choose products').click();
  await button(dialog, 'Put in').click();
  await expect(button(dialog, 'Take out')).toBeVisible();
  await button(dialog, 'Close').click();

  await page.reload();
  await expect(seen(page, 'Warm feet')).toBeVisible();
  await button(page, /Wool socks.*Members.*Only 5 left/).click();
  await expect(page.getByRole('radio')).toHaveText(['Small', 'Large']);
  const [product] = (await member.call('listProducts')).items;
  expect(product.images).toHaveLength(1);
  const order = await buy(member, product);

  await visit('Orders');
  await carryOut(desk, 'Ship', { 'Tracking number': '6800-1234-5678', Carrier: 'Parcel Post' });
  await page.goto(`${server.url}/app/shop/orders/${order.id}`);
  await expect(seen(page, '6800-1234-5678')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();
  await checkScreen(page, 'order-shipped');

  await carryOut(desk, 'Mark delivered');
  await carryOut(desk, 'Refund', { Reason: 'A hole in the heel' });
  await page.reload();
  await expect(seen(page, 'Order refunded')).toBeVisible();
  expect(await gatewayRecord(server)).toEqual(['refunded 9900']);
  expect(await stockOf(server, product)).toBe(4);
});
