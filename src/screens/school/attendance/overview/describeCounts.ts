import { ATTENDANCE_STATUSES, type AttendanceCounts } from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../../utils/joinDetails';

/** "15 present · 1 late". Omits a status that has no records. */
export function describeCounts(counts: AttendanceCounts): string {
  return joinDetails(
    ...ATTENDANCE_STATUSES.map(
      status => counts[status] > 0 && t(`attendance.counts.${status}`, { total: counts[status] }),
    ),
  );
}
