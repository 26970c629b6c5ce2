import {
  buildDirectionsUrl,
  buildPhoneUrl,
  describeOutletEvent,
  formatCalendarDate,
  getDateParts,
  getZonedDate,
  type CommunityEvent,
} from '@riwaq/core';
import MarkdownIt from 'markdown-it';
import { html, SafeHtml } from '../../../http/html';
import type { PageModel } from './pageModel';

const VISIBLE_EVENT_COUNT = 3;

// By default markdown-it escapes HTML and refuses script URLs.
const markdownRenderer = new MarkdownIt().disable('image');

function renderCard(title: string, content: SafeHtml): SafeHtml {
  return html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderContact({ organization, texts }: PageModel): SafeHtml {
  const { id, address, phone, website } = organization;
  const websiteHost = /^https?:\/\/([^/]+)/i.exec(website)?.[1];
  return renderCard(
    texts.contact,
    html`<div>
        <p><bdi>${address}</bdi></p>
        <p class="links">
          ${phone && html`<a class="text-button" dir="ltr" href="${buildPhoneUrl(phone)}">${phone}</a>`}
          ${websiteHost && html`<a class="text-button" rel="nofollow" href="${website}">${websiteHost}</a>`}
        </p>
      </div>
      <p class="actions">
        <a class="button primary" href="/mosques/${id}">${texts.follow}</a>
        <a class="button" href="${buildDirectionsUrl(organization)}">${texts.directions}</a>
      </p>`,
  );
}

function renderEvent({ day, query }: PageModel, event: CommunityEvent): SafeHtml {
  const date = getZonedDate(new Date(event.startsAt), event.timeZone);
  return html`<a class="event" href="/events/${event.id}">
    <span class="date-tile" aria-hidden="true"
      >${formatCalendarDate(date, 'monthShort', query.language)}
      <b>${getDateParts(date).day}</b></span
    >
    <span
      ><b><bdi>${event.title}</bdi></b>
      <small>${describeOutletEvent(event, day.date, query)}</small></span
    >
  </a>`;
}

export function renderProfile(model: PageModel): SafeHtml {
  const { texts } = model;
  const { about, facilities } = model.organization;
  const eventLinks = model.events
    .slice(0, VISIBLE_EVENT_COUNT)
    .map(event => renderEvent(model, event));
  const facilityItems = facilities.map(
    ({ kind, name }) => html`<li>${name || texts.facilityNames[kind]}</li>`,
  );
  const article = new SafeHtml(markdownRenderer.render(about));

  return html`<div class="profile">
    ${renderContact(model)}
    ${eventLinks.length > 0 && renderCard(texts.events, html`${eventLinks}`)}
    ${
      facilityItems.length > 0 &&
      renderCard(
        texts.facilities,
        html`<ul class="chips">
          ${facilityItems}
        </ul>`,
      )
    }
    ${about && renderCard(texts.about, html`<div class="article" dir="auto">${article}</div>`)}
  </div>`;
}
