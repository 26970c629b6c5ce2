import { getTextDirection, SKY_COLORS, type Language, type SkyPeriod } from '@riwaq/core';
import { html, SafeHtml } from '../../../http/html';
import { INLINE_STYLESHEET, LINKED_STYLESHEET_PATH } from './pageStylesheets';

interface PageDocument {
  layout: 'full-page' | 'embed';
  title: string;
  language: Language;
  skyPeriod: SkyPeriod;
  head: SafeHtml;
  body: SafeHtml;
}

// Outside the template, where the formatter would add whitespace and invalidate the CSP hash.
const STYLE_ELEMENT = new SafeHtml(`<style>${INLINE_STYLESHEET}</style>`);

/** Each `body` holds it once. A browser draws what precedes it at once, and the rest when it loads. */
export const STYLESHEET_LINK = html`<link rel="stylesheet" href="${LINKED_STYLESHEET_PATH}" />`;

export function renderDocument({
  layout,
  title,
  language,
  skyPeriod,
  head,
  body,
}: PageDocument): string {
  const { markup } = html`<!doctype html>
    <html class="${layout}" lang="${language}" dir="${getTextDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${SKY_COLORS[skyPeriod].gradient[0]}" />
        <title>${title}</title>
        <link rel="icon" href="/logo.svg" />
        ${head} ${STYLE_ELEMENT}
      </head>
      <body>
        ${body}
        <script type="module" src="/outletCountdown.js"></script>
      </body>
    </html>`;
  return markup.replace(/\n\s+/g, '\n');
}
