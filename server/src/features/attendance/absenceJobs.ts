import { formatArabic, formatCalendarDate, formatEnglish, type CalendarDate } from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import type { Job } from '../../jobs/jobQueue';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendPersonalMessages } from '../messages/sendMessage';
import { listAbsences, type Absence } from './absenceQueries';

function createAbsenceMessage({
  organizationId,
  organizationName,
  studentId,
  studentName,
  date,
  userIds,
}: Absence): PersonalMessage {
  return {
    organizationId,
    userIds,
    type: 'absence',
    texts: {
      en: {
        subject: formatEnglish`${studentName} was marked absent`,
        body: formatEnglish`${studentName} was marked absent on ${formatCalendarDate(date, 'weekdayDayMonth', 'en')}. If you weren’t expecting this, please contact ${organizationName}.`,
      },
      ar: {
        subject: formatArabic`تم تسجيل غياب ${studentName}`,
        body: formatArabic`تم تسجيل غياب ${studentName} يوم ${formatCalendarDate(date, 'weekdayDayMonth', 'ar')}. إن لم تكن على علم بذلك فيُرجى التواصل مع ${organizationName}.`,
      },
    },
    pushTexts: {
      en: { subject: organizationName, body: 'You have a new message about attendance.' },
      ar: { subject: organizationName, body: 'لديك رسالة جديدة بشأن الحضور.' },
    },
    linkPath: `/portal/${organizationId}/students/${studentId}/attendance?date=${date}`,
    deduplicationKey: `absence:${studentId}:${date}`,
  };
}

/** Tells each student's guardians once per date, unless the absence has already been corrected. */
export const sendAbsenceMessagesJob: Job<{ studentIds: string[]; date: CalendarDate }> = {
  name: 'send_absence_messages',
  async run({ pool, clock }, { studentIds, date }) {
    const messages = (await listAbsences(pool, studentIds, date)).map(createAbsenceMessage);
    await runInTransaction(pool, client => sendPersonalMessages(client, messages, clock.getNow()));
  },
};
