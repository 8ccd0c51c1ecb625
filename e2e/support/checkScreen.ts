import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

const LOOKS = [
  { language: 'en', theme: 'light', textSize: 100 },
  { language: 'ko', theme: 'dark', textSize: 100 },
  { language: 'ko', theme: 'light', textSize: 140 },
  { language: 'en', theme: 'dark', textSize: 140 },
];

/** Runs in the page. The app takes the change for one made in another browser tab. */
async function applyLook({ stored, textSize }) {
  localStorage.setItem('preferences', stored);
  dispatchEvent(new StorageEvent('storage'));
  document.documentElement.style.fontSize = `${textSize}%`;
  await document.fonts.ready;
  // Lists and sheets measure themselves over a few frames.
  for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
}

/** Runs in the page: text that a box cuts off, or that spills out of its card or badge. */
function findClippedText() {
  function isClipped(text: Node) {
    const range = document.createRange();
    range.setStart(text, 0);
    range.setEnd(text, text.textContent.trimEnd().length);
    const ink = range.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside its box.
    const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) * 0.35;
    let scrollsDown = false;

    for (let box = text.parentElement; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      const shortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (shortened && !/^[+−]?₩/.test(text.textContent)) return false;
      if (/auto|scroll/.test(style.overflowX)) return false;
      scrollsDown ||= /auto|scroll/.test(style.overflowY);

      const bounded = style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (bounded && Math.max(edge.left - ink.left, ink.right - edge.right) > slack) return true;
      const cutsBelow = !scrollsDown && style.overflowY !== 'visible';
      if (cutsBelow && ink.bottom - edge.bottom > slack) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('body *:not([aria-hidden=true] *)')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter(
      (node) => node.nodeType === Node.TEXT_NODE && node.textContent.trim() && isClipped(node)
    )
    .map((node) => node.textContent);
}

/** axe counts a control without an accessible name as serious or critical. */
export async function findBarriers(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Checks what is on screen in both themes and languages and with large text, then puts it back as
 * it was. Pictures of each go to the folder that SCREENSHOTS names, if it is set.
 */
export async function checkScreen(page: Page, name: string) {
  const before = await page.evaluate(() => localStorage.getItem('preferences'));
  const original = { language: 'en', theme: 'system', ...JSON.parse(before ?? '{}').state };
  const show = ({ textSize, ...choices }) =>
    page.evaluate(applyLook, {
      stored: JSON.stringify({ state: { ...original, ...choices }, version: 0 }),
      textSize,
    });

  await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0);
  for (const look of LOOKS) {
    const title = `${name}-${look.textSize}-${look.language}-${look.theme}`;
    await show(look);
    await expect(page.locator('html')).toHaveAttribute('lang', look.language);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `${title}.png`) });

    await expect
      .configure({ soft: true, timeout: 3000 })
      .poll(() => page.evaluate(findClippedText), `clipped text in ${title}`)
      .toEqual([]);
    if (look.textSize === 100) expect.soft(await findBarriers(page), `axe on ${title}`).toEqual([]);
  }
  await show({ textSize: 100 });
}
