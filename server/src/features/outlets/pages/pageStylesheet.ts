import {
  createSkyCssGradient,
  DARK_PALETTE,
  FIXED_COLORS,
  LIGHT_PALETTE,
  SKY_COLORS,
  SKY_PERIODS,
} from '@riwaq/core';
import { readFileSync } from 'node:fs';

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color};`)
    .join('');
}

const RULES = [
  `:root{${declareVariables({ ...LIGHT_PALETTE, ...FIXED_COLORS })}}`,
  // The embed stays light, because it cannot know the colours of the website around it.
  `@media (prefers-color-scheme:dark){.full-page{color-scheme:dark;${declareVariables(DARK_PALETTE)}}}`,
  ...SKY_PERIODS.map(
    period =>
      `.sky-${period}{background:${createSkyCssGradient(period)};--skyline:${SKY_COLORS[period].skyline}}`,
  ),
  readFileSync(new URL('./page.css', import.meta.url), 'utf8'),
];

/** Inlined in each page, so that the first response is enough to draw it. */
export const PAGE_STYLESHEET = RULES.join('').replace(/\s+/g, ' ');
