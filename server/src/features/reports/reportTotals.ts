import {
  ATTENDANCE_STATUSES,
  countAttendanceStatuses,
  sumScores,
  type AttendanceCounts,
  type ScoreRatio,
} from '@riwaq/core';

export function sumAttendanceCounts(countsList: readonly AttendanceCounts[]): AttendanceCounts {
  const total = countAttendanceStatuses([]);
  for (const counts of countsList) {
    for (const status of ATTENDANCE_STATUSES) {
      total[status] += counts[status];
    }
  }
  return total;
}

export function sumScoreRatios(ratios: readonly ScoreRatio[]): ScoreRatio | undefined {
  if (ratios.length === 0) {
    return undefined;
  }
  return {
    score: sumScores(ratios.map(ratio => ratio.score)),
    maxMarks: sumScores(ratios.map(ratio => ratio.maxMarks)),
  };
}
