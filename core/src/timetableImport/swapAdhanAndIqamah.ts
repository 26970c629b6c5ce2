import { PRAYER_TIME_FIELDS, splitTimeField } from '../timetable/timeFields';
import type { TimetableMapping } from './timetableImportTypes';

/** For a file whose plain prayer headers hold the other kind of time than was proposed. */
export function swapAdhanAndIqamah(mapping: TimetableMapping): TimetableMapping {
  return mapping.map(field => {
    const timeField = PRAYER_TIME_FIELDS.find(candidate => candidate === field);
    if (!timeField) {
      return field;
    }
    const [prayer, kind] = splitTimeField(timeField);
    return `${prayer}.${kind === 'adhan' ? 'iqamah' : 'adhan'}` as const;
  });
}
