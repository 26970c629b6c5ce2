import {
  countMarksByGrade,
  getComparisonRange,
  getDashboardRange,
  getEarlierDate,
  getTrendInterval,
  type AcademicDashboard,
  type DashboardPeriod,
  type ExamStatistics,
  type SchoolDashboard,
} from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { listGrades } from '../exams/gradeQueries';
import {
  getAssignmentStatistics,
  getAttendanceStatistics,
  getStudentStatistics,
  listMarkedExams,
  type StatisticsFilter,
} from './academicQueries';
import { getOfficeStatistics } from './officeQueries';
import { getTeacherScope, type TeacherScope } from './teacherScope';

async function listExamStatistics(pool: Pool, filter: StatisticsFilter): Promise<ExamStatistics[]> {
  const exams = await listMarkedExams(pool, filter);
  const grades = await listGrades(pool, filter.organizationId);
  return exams.map(({ scoreFrequencies, maxMarks, ...exam }) => ({
    ...exam,
    gradeFrequencies: countMarksByGrade(scoreFrequencies, maxMarks, grades),
  }));
}

async function getAcademicDashboard(
  pool: Pool,
  { organizationId, today }: OrganizationAccess,
  period: DashboardPeriod,
  scope?: TeacherScope,
): Promise<AcademicDashboard> {
  const filter = { organizationId, scope, ...getDashboardRange(period, today) };
  const [students, attendance, assignments, exams] = await Promise.all([
    getStudentStatistics(pool, { ...filter, endDate: getEarlierDate(filter.endDate, today) }),
    getAttendanceStatistics(
      pool,
      filter,
      getTrendInterval(period),
      getComparisonRange(period, today),
    ),
    getAssignmentStatistics(pool, filter),
    listExamStatistics(pool, filter),
  ]);
  return { period, today, students, attendance, assignments, exams };
}

export async function getTeacherDashboard(
  pool: Pool,
  access: OrganizationAccess,
  period: DashboardPeriod,
): Promise<AcademicDashboard> {
  return getAcademicDashboard(pool, access, period, await getTeacherScope(pool, access));
}

export async function getSchoolDashboard(
  pool: Pool,
  access: OrganizationAccess,
  period: DashboardPeriod,
): Promise<SchoolDashboard> {
  const [academicDashboard, officeStatistics] = await Promise.all([
    getAcademicDashboard(pool, access, period),
    getOfficeStatistics(pool, access, getDashboardRange(period, access.today)),
  ]);
  return { ...academicDashboard, ...officeStatistics };
}
