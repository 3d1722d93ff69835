import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Runs in the page. Lists text that runs off the screen, and amounts that are cut or broken. */
function findCutText() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const { left, right, height } = text.getBoundingClientRect();
      if ((left < -1 || right > window.innerWidth + 1) && !scrollsSideways(text)) return true;
      if (!text.textContent.includes('৳')) return false;
      const { lineHeight } = getComputedStyle(text);
      const isBroken = /^\S+$/.test(text.textContent) && height >= 2 * parseFloat(lineHeight);
      return isBroken || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => text.textContent);
}

/** Checks what is on screen for access and fit. With SCREENSHOTS set, saves a picture there. */
export async function look(page, name) {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${test.info().project.name}/${name}.png`,
    });
  }
  expect.soft(await page.evaluate(findCutText), `cut text on ${name}`).toEqual([]);

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}
