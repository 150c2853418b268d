import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page: small targets, small text, and text that is cut off or leaves the screen. */
const findLayoutFaults = () => {
  const faults = [];
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  for (const element of document.body.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const box = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    const isTarget = element.matches(
      'button, a, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]',
    );
    if (isTarget && Math.round(Math.min(box.width, box.height)) < 48)
      faults.push(`target under 48: ${name}`);
    if (
      ![...element.childNodes].some(
        node => node.nodeType === Node.TEXT_NODE && node.textContent.trim(),
      ) ||
      element.matches('textarea')
    )
      continue;
    const { fontSize, overflowY } = getComputedStyle(element);
    if (parseFloat(fontSize) < 12) faults.push(`text under 12: ${name}`);
    const isCut =
      element.scrollWidth > element.clientWidth + 1 ||
      (overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 2);
    if (isCut || ((box.left < -1 || box.right > innerWidth + 1) && !scrollsSideways(element)))
      faults.push(`clipped: ${name}`);
  }
  return faults;
};

const settle = async (page: Page) => {
  let last;
  await expect
    .poll(
      async () =>
        last ===
        (last = await page.evaluate(() =>
          [...document.querySelectorAll('[role=dialog] button')]
            .map(button => button.getBoundingClientRect().top)
            .join(),
        )),
      { intervals: [100] },
    )
    .toBe(true);
};

/** Holds what is on screen to WCAG. With SCREENSHOTS set, also saves its picture in that folder. */
export const inspectPage = async ({ page }: { page: Page }, name: string) => {
  await settle(page);
  if (process.env.SCREENSHOTS)
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}.png`,
      animations: 'disabled',
    });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG).analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      ),
      name,
    )
    .toEqual([]);
};

/** As `inspectPage`, and holds the screen to the cab's rules too. */
export const inspectPhoneScreen = async ({ page }: { page: Page }, name: string) => {
  await inspectPage({ page }, name);
  expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize();
  await page.setViewportSize({ width: 390, height: 844 });
  await settle(page);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/large/${name}.png` });
  await page.setViewportSize(size);
};
