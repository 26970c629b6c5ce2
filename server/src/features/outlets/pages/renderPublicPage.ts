import {
  API_BASE_PATH,
  buildOutletPath,
  buildPath,
  ORGANIZATION_PATHS,
  type OutletPageQuery,
} from '@riwaq/core';
import { html, type SafeHtml } from '../../../http/html';
import type { OutletContent } from '../outletContent';
import { buildQueryLink, createPageModel, type PageModel } from './pageModel';
import { PAGE_TEXTS } from './pageTexts';
import { renderDocument, STYLESHEET_LINK } from './renderDocument';
import { renderHero } from './renderHero';
import { renderMonth } from './renderMonth';
import { renderProfile } from './renderProfile';
import { renderToday } from './renderToday';

/** The description holds no prayer time, because chat apps keep a preview for weeks. */
function renderPreviewTags({ organization, publicUrl, query, texts }: PageModel): SafeHtml {
  const { name, slug, type, address, gallery } = organization;
  const url = publicUrl + buildOutletPath('publicPage', slug, query);
  const description = [type === 'mosque' && texts.prayerTimes, address].filter(Boolean).join(' · ');
  const imagePath = gallery[0]
    ? API_BASE_PATH +
      buildPath(ORGANIZATION_PATHS.image, { imageId: gallery[0].imageId, size: 'full' })
    : '/icons/icon-512.png';
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${texts.appName}" />
    <meta property="og:title" content="${name}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${publicUrl}${imagePath}" />
    <meta name="twitter:card" content="summary" />`;
}

function renderFooter({ organization, query, texts }: PageModel): SafeHtml {
  const language = query.language === 'en' ? 'ar' : 'en';
  const timeFormat = query.timeFormat === '24h' ? '12h' : '24h';
  return html`<footer class="links">
    <a class="text-button brand" href="/"
      ><img src="/logo.svg" alt="" width="28" height="28" loading="lazy" />${texts.appName}</a
    >
    ${organization.openStreetMapId && html`<a class="text-button" href="https://www.openstreetmap.org/copyright">${texts.attribution}</a>`}
    <a class="text-button" href="${buildQueryLink(query, { timeFormat })}"
      >${texts.timeFormats[timeFormat]}</a
    >
    <a class="text-button" lang="${language}" href="${buildQueryLink(query, { language })}"
      >${PAGE_TEXTS[language].languageName}</a
    >
  </footer>`;
}

export function renderPublicPage(content: OutletContent, query: OutletPageQuery): string {
  const model = createPageModel(content, query);
  const { organization, skyPeriod, texts } = model;
  const isMosque = organization.type === 'mosque';
  return renderDocument({
    layout: 'full-page',
    title: `${organization.name} · ${isMosque ? texts.prayerTimes : texts.appName}`,
    language: query.language,
    skyPeriod,
    head: renderPreviewTags(model),
    body: html`${renderHero(model)}
      <main class="${organization.type}">
        ${isMosque && renderToday(model)} ${STYLESHEET_LINK} ${renderProfile(model)}
        ${isMosque && renderMonth(model)}
      </main>
      ${renderFooter(model)}`,
  });
}
