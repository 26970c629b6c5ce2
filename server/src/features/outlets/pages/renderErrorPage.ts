import type { Language } from '@riwaq/core';
import { html } from '../../../http/html';
import { PAGE_TEXTS, type PageTexts } from './pageTexts';
import { renderDocument, STYLESHEET_LINK } from './renderDocument';
import { renderSky } from './renderHero';

export function renderErrorPage(kind: keyof PageTexts['errors'], language: Language): string {
  const { appName, errors, findMosque } = PAGE_TEXTS[language];
  const { title, message } = errors[kind];
  return renderDocument({
    layout: 'full-page',
    title: `${title} · ${appName}`,
    language,
    skyPeriod: 'night',
    head: html`<meta name="robots" content="noindex" />`,
    body: html`${STYLESHEET_LINK} ${renderSky('night', html`<h1>${title}</h1>`)}
      <main>
        <section class="card error">
          <p>${message}</p>
          <a class="button primary" target="_top" href="/mosques">${findMosque}</a>
        </section>
      </main>`,
  });
}
