/** Holds whatever is on screen to the access and layout floor. */

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Visible text that runs off the screen's side, or out of the box that it was given. */
function findClippedText() {
  const clipped: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const element = text.parentElement;
    if (
      !text.textContent.trim() ||
      !element.checkVisibility() ||
      element.closest('[aria-hidden="true"], textarea')
    )
      continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    // A space may hang past the end of its line.
    const slack = parseFloat(getComputedStyle(element).fontSize) / 3;
    const ink = range.getBoundingClientRect();
    let [scrollsX, scrollsY] = [false, false];
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      scrollsX ||= /auto|scroll/.test(style.overflowX);
      scrollsY ||= /auto|scroll/.test(style.overflowY);
      if (/^(inline|contents)$/.test(style.display)) continue;
      const room = box.getBoundingClientRect();
      const wide = !scrollsX && (ink.left < room.left - slack || ink.right > room.right + slack);
      const tall = !scrollsY && (ink.top < room.top - slack || ink.bottom > room.bottom + slack);
      if (wide || tall) clipped.push(text.textContent.slice(0, 40));
      if (wide || tall || style.position === 'fixed') break;
    }
  }
  return clipped;
}

/** Doubles every text, as a phone's largest setting does, and returns a way to undo it. */
function doubleText() {
  const sized = [...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')]
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize,
        lineHeight,
        before: [element.style.fontSize, element.style.lineHeight],
      };
    });
  for (const { element, fontSize, lineHeight } of sized) {
    element.style.fontSize = `${parseFloat(fontSize) * 2}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
  }
  return () => {
    for (const { element, before } of sized)
      [element.style.fontSize, element.style.lineHeight] = before;
  };
}

/**
 * axe finds nothing serious, and nothing clips at 320 points or at 200% text. With `SCREENSHOTS` set
 * to a folder, each of the three views is saved there under `name`.
 * `scalesItself` is for a view that is laid out from the device's font scale, which a browser lacks.
 */
export async function inspect(page: Page, name: string, { scalesItself = false } = {}) {
  const look = async (view: string) => {
    await page.evaluate(() => document.fonts.ready);
    await expect
      .poll(() => page.evaluate(findClippedText), `clipped in ${name}${view}`)
      .toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}${view}.png` });
  };

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(serious, `axe on ${name}`).toEqual([]);
  await look('');

  const undo = await page.evaluateHandle(doubleText);
  if (!scalesItself) await look('-large');
  await undo.evaluate((restore) => restore());

  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await look('-narrow');
  await page.setViewportSize(viewport);
}
