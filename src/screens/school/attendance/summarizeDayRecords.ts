import {
  findMostSevereStatus,
  type AttendanceStatus,
  type StudentAttendanceRecord,
} from '@riwaq/core';
import { t } from 'i18next';
import { joinDetails } from '../../../utils/joinDetails';

/** One student's most severe status on one date, and the names of the registers that hold it. */
export function summarizeDayRecords(
  records: Pick<StudentAttendanceRecord, 'status' | 'subjectName'>[],
): { status: AttendanceStatus; registersText: string } {
  const status = findMostSevereStatus(records.map(record => record.status)) ?? 'present';
  const registerNames = records
    .filter(record => record.status === status)
    .map(record => record.subjectName ?? t('attendance.dailyRegister'));
  return { status, registersText: joinDetails(...registerNames) };
}
