import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORT_WIDTHS = [390, 820, 1360];

/** Runs in the page. Lists texts that pass a side edge, other than inside a horizontal scroller. */
function listOverflowingTexts() {
  const isInScroller = element =>
    element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInScroller(element.parentElement));

  return [...document.body.querySelectorAll('*')]
    .filter(element => element.childElementCount === 0 && element.innerText)
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInScroller(element);
    })
    .map(element => element.innerText);
}

export async function expectNoOverflow(page) {
  const originalViewport = page.viewportSize();
  for (const width of VIEWPORT_WIDTHS) {
    await page.setViewportSize({ width, height: 850 });
    await expect
      .poll(() => page.evaluate(listOverflowingTexts), `${page.url()} at ${width}`)
      .toEqual([]);
  }
  await page.setViewportSize(originalViewport);
}

export async function expectNoSeriousViolation(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`);
  expect.soft(descriptions, page.url()).toEqual([]);
}
