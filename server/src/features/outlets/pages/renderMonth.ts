import {
  API_BASE_PATH,
  buildOutletPath,
  buildPath,
  DAILY_TIMES,
  formatCalendarDate,
  formatOutletTime,
  formatShortDateRange,
  formatWallClockTime,
  FRIDAY,
  getDateParts,
  getMonthRange,
  getWeekday,
  isReplacedByJumuah,
  listCongregationSummaries,
  listDates,
  OUTLET_PATHS,
  resolvePrayerDay,
  type CalendarDate,
  type CongregationSummary,
  type DailyTime,
  type OutletOptions,
  type PrayerDay,
} from '@riwaq/core';
import { html, type SafeHtml } from '../../../http/html';
import { listMonthNotes } from '../monthNotes';
import { buildQueryLink, type PageModel } from './pageModel';

const MONTH_OFFSETS = { current: 0, next: 1 };

function renderTimeCell(day: PrayerDay, name: DailyTime, options: OutletOptions): SafeHtml {
  if (name === 'sunrise') {
    return html`<td>${formatOutletTime(day.sunrise.time, options)}</td>`;
  }
  const { adhan, iqamah } = day[name];
  const iqamahText =
    iqamah &&
    !isReplacedByJumuah(day, name) &&
    html`<b>${formatOutletTime(iqamah.time, options)}</b>`;
  return html`<td>${formatOutletTime(adhan?.time, options)} ${iqamahText}</td>`;
}

function renderDayRow(day: PrayerDay, today: CalendarDate, options: OutletOptions): SafeHtml {
  const { date, source } = day;
  const weekday = formatCalendarDate(date, 'weekdayShort', options.language);
  return html`<tr
    class="${getWeekday(date) === FRIDAY && 'friday'}"
    aria-current="${String(date === today)}"
  >
    <th scope="row">
      ${getDateParts(date).day} <small>${weekday}${source === 'calculated' && '*'}</small>
    </th>
    ${DAILY_TIMES.map(name => renderTimeCell(day, name, options))}
  </tr>`;
}

function renderCongregation(
  summary: CongregationSummary,
  { language, timeFormat }: OutletOptions,
): SafeHtml {
  return html`<p class="sessions">
    <b><bdi>${summary.name}</bdi> <small>${formatShortDateRange(summary, language)}</small></b>
    ${summary.times.map(time => html`<span class="label">${formatWallClockTime(time, timeFormat, language)}</span>`)}
  </p>`;
}

function renderMonthActions(
  { organization, publicUrl, query, texts }: PageModel,
  startDate: CalendarDate,
): SafeHtml {
  const pdfPath = buildPath(OUTLET_PATHS.monthPdf, { organizationId: organization.id });
  const pdfQuery = new URLSearchParams({ ...query, month: startDate.slice(0, 7) }).toString();
  const calendarUrl = publicUrl + buildOutletPath('calendar', organization.slug, query);
  return html`<p class="actions">
    <a class="button" rel="nofollow" href="${API_BASE_PATH}${pdfPath}?${pdfQuery}"
      >${texts.print}</a
    >
    <a class="button" href="${calendarUrl.replace(/^https?/, 'webcal')}">${texts.subscribe}</a>
  </p>`;
}

export function renderMonth(model: PageModel): SafeHtml {
  const { query, texts } = model;
  const { timetable } = model.organization;
  const today = model.day.date;
  const month = getMonthRange(today, MONTH_OFFSETS[query.month]);
  const otherMonth = query.month === 'current' ? 'next' : 'current';
  const otherStartDate = getMonthRange(today, MONTH_OFFSETS[otherMonth]).startDate;
  const days = listDates(month).map(date => resolvePrayerDay(timetable, date));
  const notes = [texts.iqamahNote, ...listMonthNotes(timetable, days, query.language)];

  return html`<section id="month" class="card month" aria-labelledby="month-title" data-live>
    <div class="card-header">
      <h2 id="month-title">${formatCalendarDate(month.startDate, 'monthYear', query.language)}</h2>
      <a
        class="text-button ${otherMonth}-month"
        href="${buildQueryLink(query, { month: otherMonth })}#month"
        >${formatCalendarDate(otherStartDate, 'month', query.language)}</a
      >
    </div>
    <table>
      <thead>
        <tr>
          <th scope="col">${texts.date}</th>
          ${DAILY_TIMES.map(name => html`<th scope="col">${texts.prayerNames[name]}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${days.map(day => renderDayRow(day, today, query))}
      </tbody>
    </table>
    ${listCongregationSummaries(days, query.language).map(summary => renderCongregation(summary, query))}
    <div class="notes">${notes.map(note => html`<p>${note}</p>`)}</div>
    ${renderMonthActions(model, month.startDate)}
  </section>`;
}
