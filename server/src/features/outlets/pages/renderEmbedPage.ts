import { buildOutletPath, type OutletPageQuery } from '@riwaq/core';
import { html } from '../../../http/html';
import type { OutletContent } from '../outletContent';
import { createPageModel } from './pageModel';
import { renderDocument, STYLESHEET_LINK } from './renderDocument';
import { renderHero } from './renderHero';
import { renderToday } from './renderToday';

export function renderEmbedPage(content: OutletContent, query: OutletPageQuery): string {
  const model = createPageModel(content, query);
  const { organization, skyPeriod, texts } = model;
  const publicPagePath = buildOutletPath('publicPage', organization.slug, query);
  return renderDocument({
    layout: 'embed',
    title: `${organization.name} · ${texts.prayerTimes}`,
    language: query.language,
    skyPeriod,
    head: html`<meta name="robots" content="noindex" />`,
    body: html`${STYLESHEET_LINK} ${renderHero(model)}
      <main>
        ${renderToday(model)}
        <a class="text-button" target="_blank" href="${publicPagePath}">${texts.fullTimetable}</a>
      </main>`,
  });
}
