import {
  ATTENDANCE_STATUSES,
  type AttendanceConflict,
  type AttendanceCounts,
  type AttendanceEntry,
  type AttendanceSave,
  type AttendanceSheetRow,
  type AttendanceStatus,
} from './attendanceApi';

const STATUSES_BY_SEVERITY: AttendanceStatus[] = ['absent', 'late', 'excused', 'present'];

export function countAttendanceStatuses(statuses: readonly AttendanceStatus[]): AttendanceCounts {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) {
    counts[status] += 1;
  }
  return counts;
}

export function sumAttendanceCounts(registerCounts: readonly AttendanceCounts[]): AttendanceCounts {
  const totals = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const counts of registerCounts) {
    for (const status of ATTENDANCE_STATUSES) {
      totals[status] += counts[status];
    }
  }
  return totals;
}

/** From 0 to 1. Excused records do not count, and the rate is null when no record does. */
export function calculateAttendanceRate({
  present,
  late,
  absent,
}: Omit<AttendanceCounts, 'excused'>): number | null {
  const recordCount = present + late + absent;
  return recordCount === 0 ? null : (present + late) / recordCount;
}

/** A whole number from 0 to 100. Only a rate without any absence rounds to 100. */
export function toAttendancePercentage(rate: number): number {
  return rate < 1 ? Math.min(99, Math.round(rate * 100)) : 100;
}

export function formatAttendanceRate(rate: number | null): string {
  return rate === null ? '–' : `${toAttendancePercentage(rate)}%`;
}

/** The status that represents a date on which a student is in several registers. */
export function findMostSevereStatus(
  statuses: readonly AttendanceStatus[],
): AttendanceStatus | undefined {
  return STATUSES_BY_SEVERITY.find(status => statuses.includes(status));
}

/** The rows as they will be stored if the save meets no conflict. */
export function applyAttendanceSave(
  rows: AttendanceSheetRow[],
  { version, entries }: AttendanceSave,
): AttendanceSheetRow[] {
  const statusByStudentId = new Map(entries.map(entry => [entry.studentId, entry.status]));
  return rows.map(row => {
    const status = statusByStudentId.get(row.id);
    return status ? { ...row, record: { status, version } } : row;
  });
}

/** The entries that differ from `storedRows`, which were read after saving the entries. */
export function listAttendanceConflicts(
  entries: readonly AttendanceEntry[],
  storedRows: readonly AttendanceSheetRow[],
): AttendanceConflict[] {
  const statusByStudentId = new Map(entries.map(entry => [entry.studentId, entry.status]));
  return storedRows.flatMap(({ id, name, record }) => {
    const submittedStatus = statusByStudentId.get(id);
    return record && submittedStatus && submittedStatus !== record.status
      ? [{ studentId: id, studentName: name, submittedStatus, storedStatus: record.status }]
      : [];
  });
}

/** What Save sends: each changed row, and `present` for each untouched row that has no record. */
export function listUnsavedEntries(
  rows: readonly AttendanceSheetRow[],
  editsByStudentId: Record<string, AttendanceEntry>,
): AttendanceEntry[] {
  return rows.flatMap(({ id, record }) => {
    const entry = editsByStudentId[id] ?? {
      studentId: id,
      status: record?.status ?? 'present',
      baseVersion: null,
    };
    return entry.status === record?.status ? [] : [entry];
  });
}
