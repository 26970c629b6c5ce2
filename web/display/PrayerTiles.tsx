import {
  formatOutletTime,
  isReplacedByJumuah,
  OUTLET_TEXTS,
  PRAYERS,
  type OutletOptions,
  type OutletStatus,
  type PrayerCall,
  type WallClockTime,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { DISPLAY_TEXTS } from './displayTexts';

interface Tile {
  prayer: PrayerCall['prayer'];
  time: WallClockTime | undefined;
  detailLabel: string;
  detailTimes: WallClockTime[];
}

function listTiles({ day, jumuahTimes }: OutletStatus, { language }: OutletOptions): Tile[] {
  const tiles = PRAYERS.map((prayer): Tile => {
    const { adhan, iqamah } = day[prayer];
    return {
      prayer,
      time: adhan?.time,
      detailLabel: OUTLET_TEXTS[language].iqamah,
      detailTimes: iqamah && !isReplacedByJumuah(day, prayer) ? [iqamah.time] : [],
    };
  });
  if (jumuahTimes.length > 0) {
    tiles.push({
      prayer: 'jumuah',
      time: jumuahTimes[0],
      detailLabel: DISPLAY_TEXTS[language].laterSessions,
      detailTimes: jumuahTimes.slice(1),
    });
  }
  return tiles;
}

export function PrayerTiles({
  status,
  options,
}: {
  status: OutletStatus;
  options: OutletOptions;
}): ReactNode {
  const { prayerNames } = OUTLET_TEXTS[options.language];
  return (
    <ul className="tiles">
      {listTiles(status, options).map(({ prayer, time, detailLabel, detailTimes }) => (
        <li
          key={prayer}
          aria-label={prayerNames[prayer]}
          aria-current={prayer === status.highlightedPrayer}
        >
          <h2>{prayerNames[prayer]}</h2>
          <p className="tile-time">{formatOutletTime(time, options)}</p>
          {detailTimes.length > 0 && (
            <p className="tile-detail">
              {detailLabel}{' '}
              <b>
                {detailTimes.map(detailTime => formatOutletTime(detailTime, options)).join(' · ')}
              </b>
            </p>
          )}
        </li>
      ))}
    </ul>
  );
}
