import { join } from 'node:path';

import { button, expect, findBarriers, openConsole, test } from './support';

const UNFILLED_WORDING =
  /{{|\b(audit|common|frame|members|money|points|sandbox|shop|social|stages|today)\.[a-z]/;

test.use({ demo: true });

test('every page of the console draws the demo data, in both languages and themes', async ({
  page,
  server,
}) => {
  const main = page.getByRole('main');

  async function check(name) {
    await expect(main.getByText(/Loading…|불러오는 중…/)).toHaveCount(0);
    await expect.soft(main.locator('.card').first(), name).toBeVisible({ timeout: 2000 });
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: join(process.env.SCREENSHOTS, `console-${name}.png`),
        fullPage: true,
      });
    expect.soft(await main.getByRole('alert').allInnerTexts(), name).toEqual([]);
    expect.soft(await main.innerText(), name).not.toMatch(UNFILLED_WORDING);
    expect.soft(await findBarriers(page), name).toEqual([]);
  }

  async function checkWithTabs(name) {
    await check(name);
    for (const [index, tab] of (await main.locator('.tabs > button').all()).slice(1).entries()) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-pressed', 'true');
      await check(`${name}-${index + 2}`);
    }
  }

  async function checkEveryPage(language) {
    await expect(page.getByRole('navigation').locator('[href="#/sandbox"]')).toBeVisible();
    for (const link of await page.getByRole('navigation').getByRole('link').all()) {
      await link.click();
      await expect(main.getByRole('heading', { level: 1 })).toHaveText(await link.innerText());
      await checkWithTabs(`${language}-${page.url().split('#/')[1]}`);
    }
    await page.goto(`${server.url}/console/#/members?id=${member.id}`);
    await expect(main.getByRole('heading', { name: member.nickname })).toBeVisible();
    await checkWithTabs(`${language}-member`);
  }

  const [member] = (await server.operator.call('findMembers', { query: { search: 'demo@' } }))
    .items;
  await server.operator.call('sendTransfer', {
    body: { virtualAccountNo: '7000123456', amount: 50_000 },
  });
  await openConsole(page, server.operator);
  await checkEveryPage('en');
  await button(page, '한국어').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await checkEveryPage('ko');
});
