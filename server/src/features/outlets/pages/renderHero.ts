import {
  addCalendarDays,
  describeOutletCallTimes,
  describeOutletCountdown,
  formatCountdown,
  toInstant,
  type CountdownTarget,
  type SkyPeriod,
} from '@riwaq/core';
import { html, type SafeHtml } from '../../../http/html';
import type { PageModel } from './pageModel';

export function renderSky(period: SkyPeriod, content: SafeHtml): SafeHtml {
  return html`<header id="hero" class="hero sky-${period}" data-live>
    <div class="hero-text">${content}</div>
  </header>`;
}

/** web/outletCountdown.ts reads the data attributes. */
function renderCountdown(
  { organization, day, now, query }: PageModel,
  target: CountdownTarget,
): SafeHtml {
  const midnight = toInstant(
    addCalendarDays(day.date, 1),
    '00:00',
    organization.timetable.timeZone,
  );
  const expiry = target.instant < midnight ? target.instant : midnight;
  return html`<p class="countdown-label">${describeOutletCountdown(target, query.language)}</p>
    <p
      class="countdown"
      role="timer"
      data-target="${target.instant.toISOString()}"
      data-expiry="${expiry.toISOString()}"
    >
      ${formatCountdown(now, target.instant)}
    </p>
    <p>${describeOutletCallTimes(target, query)}</p>`;
}

export function renderHero(model: PageModel): SafeHtml {
  const { organization, dateLine, countdownTarget, skyPeriod } = model;
  const isMosque = organization.type === 'mosque';
  return renderSky(
    skyPeriod,
    html`<h1><bdi>${organization.name}</bdi></h1>
      <p>${isMosque ? dateLine : html`<bdi>${organization.address}</bdi>`}</p>
      ${isMosque && countdownTarget && renderCountdown(model, countdownTarget)}`,
  );
}
