import {
  DAILY_TIMES,
  formatOutletTime,
  isReplacedByJumuah,
  listOutletNotices,
  PRAYERS,
  type DailyTime,
  type PrayerDay,
} from '@riwaq/core';
import { html, type SafeHtml } from '../../../http/html';
import type { PageModel } from './pageModel';

function hasIqamah(day: PrayerDay): boolean {
  return PRAYERS.some(prayer => day[prayer].iqamah);
}

function renderPrayerRow(
  { day, highlightedPrayer, query, texts }: PageModel,
  name: DailyTime,
): SafeHtml {
  const { adhan, iqamah } = name === 'sunrise' ? { adhan: day.sunrise, iqamah: null } : day[name];
  const iqamahText =
    iqamah && !isReplacedByJumuah(day, name) && formatOutletTime(iqamah.time, query);
  return html`<tr aria-current="${String(name === highlightedPrayer)}">
    <th scope="row">${texts.prayerNames[name]}</th>
    <td>${formatOutletTime(adhan?.time, query)}</td>
    ${hasIqamah(day) && html`<td><b>${iqamahText}</b></td>`}
  </tr>`;
}

function renderJumuah({ jumuahTimes, highlightedPrayer, query, texts }: PageModel): SafeHtml {
  return html`<p class="sessions" aria-current="${String(highlightedPrayer === 'jumuah')}">
    <b>${texts.prayerNames.jumuah}</b>
    ${jumuahTimes.map(time => html`<span class="label">${formatOutletTime(time, query)}</span>`)}
  </p>`;
}

export function renderToday(model: PageModel): SafeHtml {
  const { organization, now, day, jumuahTimes, query, texts } = model;
  const notices = listOutletNotices(organization.timetable, now, query);
  return html`<section id="today" class="card today" aria-labelledby="today-title" data-live>
    <div class="card-header">
      <h2 id="today-title">${texts.todaysPrayers}</h2>
      <span class="label ${day.source}">${texts[day.source]}</span>
    </div>
    <table>
      <thead>
        <tr>
          <th scope="col">${texts.prayer}</th>
          <th scope="col">${texts.adhan}</th>
          ${hasIqamah(day) && html`<th scope="col">${texts.iqamah}</th>`}
        </tr>
      </thead>
      <tbody>
        ${DAILY_TIMES.map(name => renderPrayerRow(model, name))}
      </tbody>
    </table>
    ${jumuahTimes.length > 0 && renderJumuah(model)}
    ${notices.map(notice => html`<p class="notice">${notice}</p>`)}
  </section>`;
}
