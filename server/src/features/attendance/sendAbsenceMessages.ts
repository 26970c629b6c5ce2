import { formatCalendarDate, type CalendarDate, type RosterStudent } from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendPersonalMessages } from '../messages/sendMessage';
import { listStudentLinks } from '../students/rosterQueries';

interface Absences {
  date: CalendarDate;
  absentStudents: RosterStudent[];
}

function createAbsenceMessage(
  { organizationId, organizationName }: OrganizationAccess,
  student: RosterStudent,
  date: CalendarDate,
  userIds: string[],
): PersonalMessage {
  return {
    organizationId,
    userIds,
    type: 'absence',
    texts: {
      en: {
        subject: `${student.name} was marked absent`,
        body: `${student.name} was marked absent on ${formatCalendarDate(date, 'weekdayDayMonth', 'en')}. If you weren’t expecting this, please contact ${organizationName}.`,
      },
      ar: {
        subject: `تم تسجيل غياب ${student.name}`,
        body: `تم تسجيل غياب ${student.name} يوم ${formatCalendarDate(date, 'weekdayDayMonth', 'ar')}. إن لم تكن تتوقع ذلك، فيُرجى التواصل مع ${organizationName}.`,
      },
    },
    pushTexts: {
      en: { subject: organizationName, body: 'You have a new message about attendance.' },
      ar: { subject: organizationName, body: 'لديك رسالة جديدة بشأن الحضور.' },
    },
    linkPath: `/portal/${organizationId}/students/${student.id}/attendance?date=${date}`,
    deduplicationKey: `absence:${student.id}:${date}`,
  };
}

/** Tells each student's guardians once per date, however many registers record the absence. */
export async function sendAbsenceMessages(
  client: PoolClient,
  access: OrganizationAccess,
  { date, absentStudents }: Absences,
  now: Date,
): Promise<void> {
  if (absentStudents.length === 0) {
    return;
  }
  const studentIds = absentStudents.map(student => student.id);
  const links = await listStudentLinks(client, studentIds, ['parent']);
  const messages = absentStudents.flatMap(student => {
    const userIds = links.filter(link => link.studentId === student.id).map(link => link.userId);
    return userIds.length > 0 ? [createAbsenceMessage(access, student, date, userIds)] : [];
  });
  await sendPersonalMessages(client, messages, now);
}
