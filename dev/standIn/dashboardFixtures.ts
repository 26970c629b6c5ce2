import {
  ACTIVITY_PATHS,
  activityQuerySchema,
  DASHBOARD_PATHS,
  dashboardQuerySchema,
  type AcademicDashboard,
  type ActivityEntry,
  type AttendanceCounts,
  type Page,
  type SchoolDashboard,
  type StudentActivity,
} from '@riwaq/core';
import { EXAM_FIXTURE } from './lessonFixtures';
import { SCHOOL_FIXTURE_IDS } from './schoolFixtures';
import type { StandInServer } from './standInServer';

const NO_ATTENDANCE: AttendanceCounts = { present: 0, absent: 0, late: 0, excused: 0 };

function buildCounts(percentage: number): AttendanceCounts {
  return { ...NO_ATTENDANCE, present: percentage, absent: 100 - percentage };
}

const ACADEMIC_DASHBOARD: AcademicDashboard = {
  period: 'month',
  today: '2027-01-07',
  students: { activeCount: 312, joinedCount: 6, graduatedCount: 0, withdrawnCount: 1 },
  attendance: {
    counts: buildCounts(94),
    previousCounts: buildCounts(92),
    trend: [
      { date: '2027-01-04', counts: buildCounts(93) },
      { date: '2027-01-05', counts: buildCounts(95) },
    ],
    sections: [
      {
        sectionId: SCHOOL_FIXTURE_IDS.sectionId,
        className: 'Qaida 1',
        sectionName: 'Section B',
        counts: buildCounts(87),
      },
    ],
  },
  assignments: {
    total: { score: 170, maxMarks: 200 },
    behaviourCounts: { excellent: 12, good: 8, fair: 0, poor: 0 },
  },
  exams: [
    {
      id: EXAM_FIXTURE.id,
      name: 'Autumn exam',
      date: '2026-12-10',
      total: { score: 74.99, maxMarks: 100 },
      gradeFrequencies: [
        { letter: 'B', markCount: 0 },
        { letter: 'C', markCount: 1 },
      ],
    },
  ],
};

const SCHOOL_DASHBOARD: SchoolDashboard = {
  ...ACADEMIC_DASHBOARD,
  fees: {
    collectedAmount: 742_000,
    dueAmount: 120_000,
    overdueAmount: 64_000,
    overdueStudentCount: 11,
  },
  library: { lentCount: 9, loanedCount: 14, overdueCount: 2 },
  applications: { submittedCount: 5, oldestDate: '2027-01-03' },
  pendingVerdictCount: 1,
  unscheduledTermId: null,
};

const EMPTY_DASHBOARD: SchoolDashboard = {
  period: 'today',
  today: '2027-01-08',
  students: { activeCount: 0, joinedCount: 0, graduatedCount: 0, withdrawnCount: 0 },
  attendance: { counts: NO_ATTENDANCE, previousCounts: NO_ATTENDANCE, trend: [], sections: [] },
  assignments: { total: null, behaviourCounts: { excellent: 0, good: 0, fair: 0, poor: 0 } },
  exams: [],
  fees: { collectedAmount: 0, dueAmount: 0, overdueAmount: 0, overdueStudentCount: 0 },
  library: { lentCount: 0, loanedCount: 0, overdueCount: 0 },
  applications: { submittedCount: 0, oldestDate: null },
  pendingVerdictCount: 0,
  unscheduledTermId: null,
};

const ACTIVITIES: StudentActivity[] = [
  { kind: 'recognition', title: 'Most improved', period: 'December', note: '' },
  { kind: 'mark', examName: 'Autumn exam', subjectName: 'Tajwid', score: 45, maxMarks: 50 },
  {
    kind: 'result',
    passage: { surah: 67, ayahFrom: 1, ayahTo: 12 },
    subjectName: null,
    score: 8,
    maxMarks: 10,
    behaviour: 'good',
    note: '',
  },
  {
    kind: 'attendance',
    records: [
      { subjectName: null, status: 'present' },
      { subjectName: 'Arabic', status: 'late' },
    ],
  },
  { kind: 'enrolment', change: 'moved', className: 'Hifz 1', sectionName: 'Section A' },
];

const ACTIVITY_ENTRIES = ACTIVITIES.map((activity): ActivityEntry => ({
  date: '2027-01-06',
  sortKey: activity.kind,
  activity,
}));

export function addDashboardRoutes({ addRoute }: StandInServer): void {
  addRoute('GET', DASHBOARD_PATHS.school, ({ query }) =>
    dashboardQuerySchema.parse(query).period === 'today' ? EMPTY_DASHBOARD : SCHOOL_DASHBOARD,
  );
  addRoute('GET', DASHBOARD_PATHS.teacher, () => ACADEMIC_DASHBOARD);
  addRoute('GET', ACTIVITY_PATHS.studentActivity, ({ query }): Page<ActivityEntry> => {
    const { kind } = activityQuerySchema.parse(query);
    return {
      items: ACTIVITY_ENTRIES.filter(({ activity }) => !kind || activity.kind === kind),
      nextCursor: null,
    };
  });
}
