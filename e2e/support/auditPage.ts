import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ENGLISH_CATALOGUE } from '../../src/i18n/en';

/** A catalogue key, a placeholder that was not filled, or a value that was missing. */
const UNTRANSLATED_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(ENGLISH_CATALOGUE).join('|')})\.\w+|\{\{|\b(undefined|NaN)\b`,
  'g',
);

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
  const message = `overflow at ${page.url()}, ${page.viewportSize().width} wide`;
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(listOverflowingTexts), { message, timeout: 5_000 })
    .toEqual([]);
}

export async function expectNoUntranslatedText(page) {
  const pageText = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label]')].map(element => element.ariaLabel);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
  expect.soft(pageText.match(UNTRANSLATED_PATTERN), `texts at ${page.url()}`).toBeNull();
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
