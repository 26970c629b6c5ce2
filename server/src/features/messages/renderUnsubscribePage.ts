import {
  DARK_PALETTE,
  getTextDirection,
  LIGHT_PALETTE,
  type Language,
  type Palette,
} from '@riwaq/core';
import type { Request } from 'express';
import { html, SafeHtml } from '../../http/html';
import type { SubscriptionStatus } from './preferenceQueries';
import { UNSUBSCRIBE_PAGE_TEXTS } from './unsubscribePageTexts';

interface PageContent {
  language: Language;
  title: string;
  message: string;
  hasButton: boolean;
}

function formatCssVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

const STYLESHEET = new SafeHtml(`<style>
  @font-face { font-family: Figtree; src: url(/fonts/Figtree-Medium.woff2); font-display: swap }
  @font-face { font-family: Figtree; src: url(/fonts/Figtree-Bold.woff2); font-display: swap; font-weight: 700 }
  :root { ${formatCssVariables(LIGHT_PALETTE)} }
  @media (prefers-color-scheme: dark) { :root { ${formatCssVariables(DARK_PALETTE)} } }
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 15px/1.5 Figtree, system-ui, sans-serif }
  main { display: grid; gap: 12px; max-width: 360px; margin: 16px; padding: 32px 28px 20px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); text-align: center; overflow-wrap: anywhere }
  img { margin: 0 auto 8px }
  h1 { margin: 0; font-size: 24px; line-height: 1.25; text-wrap: balance }
  p { margin: 0 0 8px; color: var(--secondary) }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 14px; background: var(--primary); color: var(--onPrimary); font: inherit; font-weight: 700; cursor: pointer }
  a { padding: 11px; color: var(--primary); font-weight: 700; text-decoration: none }
</style>`);

function renderPage({ language, title, message, hasButton }: PageContent): string {
  const texts = UNSUBSCRIBE_PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}" dir="${getTextDirection(language)}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <link rel="icon" href="/logo.svg" />
        ${STYLESHEET}
      </head>
      <body>
        <main>
          <img src="/logo.svg" alt="Riwaq" width="56" height="56" />
          <h1>${title}</h1>
          <p>${message}</p>
          ${hasButton && html`<form method="post"><button>${texts.unsubscribe}</button></form>`}
          <a href="/notification-settings">${texts.settings}</a>
        </main>
      </body>
    </html>`.markup;
}

export function renderUnsubscribePage({
  organizationName,
  language,
  isSubscribed,
}: SubscriptionStatus): string {
  const { formatQuestion, formatConfirmation, explanation } = UNSUBSCRIBE_PAGE_TEXTS[language];
  const title = isSubscribed
    ? formatQuestion(organizationName)
    : formatConfirmation(organizationName);
  return renderPage({ language, title, message: explanation, hasButton: isSubscribed });
}

/** The link names no known user, so the page is in the browser's language. */
export function renderInvalidLinkPage(request: Request): string {
  const language = request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
  const { invalidTitle, invalidMessage } = UNSUBSCRIBE_PAGE_TEXTS[language];
  return renderPage({ language, title: invalidTitle, message: invalidMessage, hasButton: false });
}
