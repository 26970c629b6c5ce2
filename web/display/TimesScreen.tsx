import {
  createSkyCssGradient,
  createSkylineCssImage,
  DARK_PALETTE,
  describeOutletCallTimes,
  describeOutletCountdown,
  describeOutletEvent,
  formatCountdown,
  formatWallClockTime,
  getOutletStatus,
  getZonedTime,
  listOutletNotices,
  OUTLET_TEXTS,
  type HallDisplayContent,
  type OutletOptions,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { DisplayIcon } from './DisplayIcon';
import { DISPLAY_TEXTS } from './displayTexts';
import { PrayerTiles } from './PrayerTiles';
import { useClock } from './useClock';

interface TimesScreenProps {
  content: HallDisplayContent;
  now: Date;
  isOffline: boolean;
  options: OutletOptions;
}

const COUNTDOWN_STEP_MS = 1000;
const NOTICE_DURATION_MS = 10_000;
const MAX_EVENT_COUNT = 3;

function Countdown({ target }: { target: Date }): ReactNode {
  return (
    <p role="timer" className="countdown">
      {formatCountdown(useClock(COUNTDOWN_STEP_MS), target)}
    </p>
  );
}

function RotatingNotice({ notices }: { notices: string[] }): ReactNode {
  const index = (useClock(NOTICE_DURATION_MS).getTime() / NOTICE_DURATION_MS) % notices.length;
  return (
    <>
      <DisplayIcon name="bullhorn-outline" />
      <p key={index} className="notice">
        {notices[index]}
      </p>
    </>
  );
}

export function TimesScreen({ content, now, isOffline, options }: TimesScreenProps): ReactNode {
  const { language, timeFormat } = options;
  const { name, timetable, events } = content;
  const texts = OUTLET_TEXTS[language];
  const status = getOutletStatus(timetable, now, language);
  const { day, nextCall, countdownTarget, skyPeriod } = status;
  const notices = [
    ...listOutletNotices(timetable, now, options),
    ...events
      .filter(event => new Date(event.endsAt) > now)
      .slice(0, MAX_EVENT_COUNT)
      .map(event => `${event.title} · ${describeOutletEvent(event, day.date, options)}`),
  ];
  // After Isha the tiles still show today, and people leaving want tomorrow's Fajr.
  if (nextCall && nextCall.day.date > day.date) {
    notices.unshift(
      [
        texts.prayerNames[nextCall.prayer],
        texts.tomorrow,
        describeOutletCallTimes(nextCall, options),
      ].join(' · '),
    );
  }

  return (
    <main className="times-screen">
      <header style={{ background: createSkyCssGradient(skyPeriod) }}>
        <div
          className="skyline"
          style={{ backgroundImage: createSkylineCssImage(skyPeriod, DARK_PALETTE.background) }}
        />
        <div>
          <h1>
            <bdi>{name}</bdi>
          </h1>
          <p>{status.dateLine}</p>
        </div>
        <p className="clock">
          {formatWallClockTime(getZonedTime(now, timetable.timeZone), timeFormat, language)}
        </p>
        {countdownTarget && (
          <div className="next-call">
            <p className="countdown-label">{describeOutletCountdown(countdownTarget, language)}</p>
            <Countdown target={countdownTarget.instant} />
          </div>
        )}
      </header>
      <PrayerTiles status={status} options={options} />
      <footer>
        {notices.length > 0 && <RotatingNotice notices={notices} />}
        <div className="footnotes">
          <p>
            {texts.prayerNames.sunrise}{' '}
            <b>{formatWallClockTime(day.sunrise.time, timeFormat, language)}</b>
            {day.source === 'calculated' && ` · ${texts.calculated}`}
          </p>
          {isOffline && <small role="status">{DISPLAY_TEXTS[language].savedTimes}</small>}
        </div>
      </footer>
    </main>
  );
}
