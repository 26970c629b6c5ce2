import {
  createSkyCssGradient,
  createSkylineCssImage,
  DARK_PALETTE,
  FIXED_COLORS,
  LIGHT_PALETTE,
  SKY_COLORS,
  SKY_PERIODS,
  type SkyPeriod,
} from '@riwaq/core';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Declares those of `colors` that `rules` use. */
function declareVariables(colors: Record<string, string>, rules: string): string {
  return Object.entries(colors)
    .filter(([name]) => rules.includes(`var(--${name})`))
    .map(([name, color]) => `--${name}:${color};`)
    .join('');
}

function buildStylesheet(fileName: string, declareSky: (period: SkyPeriod) => string): string {
  const rules = readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+/g, ' ');
  return [
    `:root{${declareVariables({ ...LIGHT_PALETTE, ...FIXED_COLORS }, rules)}}`,
    // The embed stays light, because it cannot know the colours of the website around it.
    `@media (prefers-color-scheme:dark){.full-page{color-scheme:dark;${declareVariables(DARK_PALETTE, rules)}}}`,
    ...SKY_PERIODS.map(period => `.sky-${period}{${declareSky(period)}}`),
    rules,
  ].join('');
}

export const INLINE_STYLESHEET = buildStylesheet(
  'firstPaint.css',
  period => `background:${createSkyCssGradient(period)}`,
);

export const LINKED_STYLESHEET = buildStylesheet(
  'page.css',
  period => `--skyline:${createSkylineCssImage(period, SKY_COLORS[period].skyline)}`,
);

const CONTENT_HASH = createHash('sha256').update(LINKED_STYLESHEET).digest('hex').slice(0, 8);
export const LINKED_STYLESHEET_PATH = `/assets/outlets-${CONTENT_HASH}.css`;
