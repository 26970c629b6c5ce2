import {
  buildPath,
  PRAYER_TIMETABLE_PATHS,
  replaceIqamahRule,
  replaceJumuahSchedule,
  replaceSpecialPrayer,
  type CalendarDate,
  type IqamahRule,
  type IqamahRuleKey,
  type JumuahSchedule,
  type PrayerDayChanges,
  type PrayerSettingsInput,
  type PrayerTimetable,
  type PrayerTimetableCoverage,
  type SpecialPrayer,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { organizationsApi } from './organizationsApi';

const timetableApi = organizationsApi.injectEndpoints({
  endpoints: build => ({
    getTimetableCoverage: build.query<PrayerTimetableCoverage, string>({
      query: organizationId => buildPath(PRAYER_TIMETABLE_PATHS.coverage, { organizationId }),
      providesTags: ['Organization'],
    }),
  }),
});

export const { useGetTimetableCoverageQuery } = timetableApi;

const { selectCachedArgsForQuery, updateQueryData } = timetableApi.util;

interface TimetableWrite {
  path: string;
  /** Null deletes the resource at `path`. */
  body: object | null;
  label: string;
  /** Applied at once to every cached date range of the timetable. */
  updateTimetable: (timetable: PrayerTimetable) => void;
}

function submitTimetableWrite(
  organizationId: string,
  { path, body, label, updateTimetable }: TimetableWrite,
): WriteThunk {
  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        method: body ? 'PUT' : 'DELETE',
        path,
        body: body ?? undefined,
        label,
        invalidatedTags: ['Organization'],
        optimisticUpdates: selectCachedArgsForQuery(getState(), 'getPrayerTimetable')
          .filter(argument => argument.organizationId === organizationId)
          .map(argument => updateQueryData('getPrayerTimetable', argument, updateTimetable)),
      }),
    );
}

export function publishDayChanges(organizationId: string, changes: PrayerDayChanges): WriteThunk {
  const changedDates = [...changes.calculatedDates, ...changes.enteredDays.map(day => day.date)];
  return submitTimetableWrite(organizationId, {
    path: buildPath(PRAYER_TIMETABLE_PATHS.days, { organizationId }),
    body: changes,
    label: t('prayer.title'),
    updateTimetable(timetable) {
      const otherDays = timetable.enteredDays.filter(day => !changedDates.includes(day.date));
      timetable.enteredDays = [...otherDays, ...changes.enteredDays];
    },
  });
}

export function savePrayerSettings(
  organizationId: string,
  settings: PrayerSettingsInput,
): WriteThunk {
  return submitTimetableWrite(organizationId, {
    path: buildPath(PRAYER_TIMETABLE_PATHS.settings, { organizationId }),
    body: settings,
    label: t('timetable.calculation.title'),
    updateTimetable: timetable => void Object.assign(timetable, settings),
  });
}

/** A null `rule` deletes the rule at `key`. */
export function writeIqamahRule(
  organizationId: string,
  key: IqamahRuleKey,
  rule: IqamahRule | null,
): WriteThunk {
  return submitTimetableWrite(organizationId, {
    path: buildPath(PRAYER_TIMETABLE_PATHS.iqamahRule, { organizationId, ...key }),
    body: rule,
    label: t('timetable.fields.iqamah', { prayer: t(`prayer.names.${key.prayer}`) }),
    updateTimetable(timetable) {
      timetable.iqamahRules = replaceIqamahRule(timetable.iqamahRules, key, rule);
    },
  });
}

/** A null `schedule` deletes the schedule that starts on `startDate`. */
export function writeJumuahSchedule(
  organizationId: string,
  startDate: CalendarDate,
  schedule: JumuahSchedule | null,
): WriteThunk {
  return submitTimetableWrite(organizationId, {
    path: buildPath(PRAYER_TIMETABLE_PATHS.jumuahSchedule, { organizationId, startDate }),
    body: schedule,
    label: t('timetable.jumuah.formTitle'),
    updateTimetable(timetable) {
      timetable.jumuahSchedules = replaceJumuahSchedule(
        timetable.jumuahSchedules,
        startDate,
        schedule,
      );
    },
  });
}

/** A null `specialPrayer` deletes the one with `specialPrayerId`. */
export function writeSpecialPrayer(
  organizationId: string,
  specialPrayerId: string,
  specialPrayer: SpecialPrayer | null,
): WriteThunk {
  return submitTimetableWrite(organizationId, {
    path: buildPath(PRAYER_TIMETABLE_PATHS.specialPrayer, { organizationId, specialPrayerId }),
    body: specialPrayer,
    label: t('timetable.special.formTitle'),
    updateTimetable(timetable) {
      timetable.specialPrayers = replaceSpecialPrayer(
        timetable.specialPrayers,
        specialPrayerId,
        specialPrayer,
      );
    },
  });
}
