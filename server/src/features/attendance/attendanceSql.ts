/** Aggregates `attendance` rows into an AttendanceCounts object. */
export const ATTENDANCE_COUNTS_JSON = `
  json_build_object(
    'present', count(*) FILTER (WHERE attendance.status = 'present'),
    'absent', count(*) FILTER (WHERE attendance.status = 'absent'),
    'late', count(*) FILTER (WHERE attendance.status = 'late'),
    'excused', count(*) FILTER (WHERE attendance.status = 'excused')
  )`;
