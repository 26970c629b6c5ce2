import type { InterviewAgenda } from '@riwaq/core';
import type { TestSchool } from './schoolBuilders';

export const APPOINTMENT = {
  date: '2027-01-16',
  startTime: '10:00',
  durationMinutes: 10,
  location: 'Room 2',
};
export const SLOT_SERIES = { ...APPOINTMENT, endTime: '10:30' };

export function getTeacherPath(school: TestSchool, teacher = school.classTeacher): string {
  return `${school.path}/teachers/${teacher.id}`;
}

export function getInterviewPath(school: TestSchool, interviewId: string, action: string): string {
  return `${school.path}/interviews/${interviewId}/${action}`;
}

export async function getAgenda(
  school: TestSchool,
  teacher = school.classTeacher,
): Promise<InterviewAgenda> {
  return (await teacher.get(`${getTeacherPath(school, teacher)}/interview-agenda`)).body;
}

export async function getFamilyAgenda({
  parent,
  path,
  studentId,
}: TestSchool): Promise<InterviewAgenda> {
  return (await parent.get(`${path}/students/${studentId}/interview-agenda`)).body;
}
