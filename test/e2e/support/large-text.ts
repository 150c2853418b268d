import { expect, type Page } from '@playwright/test';

/** Runs in the page. A browser has no text size setting, so this reads each text's limit from its props. */
const doubleText = () => {
  const scaleOf = element => {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
    }
    return 2;
  };
  const texts = [...document.body.querySelectorAll('[dir=auto]')].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, sizes: { fontSize, lineHeight } };
  });
  // An animation overrides the style without touching what React wrote, and can be taken back.
  return texts.map(({ element, sizes }) => {
    const scaled = Object.entries(sizes)
      .filter(([, size]) => size !== 'normal')
      .map(([name, size]) => [name, `${parseFloat(size) * scaleOf(element)}px`]);
    return element.animate(Object.fromEntries(scaled), { fill: 'forwards' });
  });
};

/** Runs in the page: each word or figure that is split over lines, hidden, or outside its box. */
const findCutWords = () => {
  // An address or a key has no place to break, and may be wider than any phone.
  const WORD = /(?<![^ \n/-])[^ \n/@-]{2,20}(?![^ \n/-])/g;
  const isInside = (word, element) => {
    if (!element) return true;
    const { overflowX, overflowY } = getComputedStyle(element);
    if (/auto|scroll/.test(overflowX)) return true;
    const box = element.getBoundingClientRect();
    const isClamped =
      element.dir === 'auto' && overflowY !== 'visible' && word.top >= box.bottom - 4;
    const sticksOut = box.width > 0 && (word.left < box.left - 1 || word.right > box.right + 1);
    return !isClamped && !sticksOut && isInside(word, element.parentElement);
  };
  const cut = [];
  for (const element of document.body.querySelectorAll('[dir=auto]')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    if (
      element.matches('[inputmode=decimal], [inputmode=numeric], [inputmode=tel]') &&
      element.scrollWidth > element.clientWidth + 1
    )
      cut.push(`${element.value} in ${element.ariaLabel}`);
    for (const node of [...element.childNodes].filter(each => each instanceof Text)) {
      for (const { 0: word, index } of node.data.matchAll(WORD)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()];
        if (pieces.some(piece => piece.top !== pieces[0].top || !isInside(piece, element)))
          cut.push(`${word} in ${element.textContent}`);
      }
    }
  }
  return [...new Set(cut)];
};

/** Holds what is on screen to a phone's text size of 200%. */
export const inspectLargeText = async ({ page }: { page: Page }, name: string) => {
  const scalings = await page.evaluateHandle(doubleText);
  expect.soft(await page.evaluate(findCutWords), `${name} at 200%`).toEqual([]);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-text/${name}.png` });
  await scalings.evaluate(all => all.forEach(scaling => scaling.cancel()));
};
