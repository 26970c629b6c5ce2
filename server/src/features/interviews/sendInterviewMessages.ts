import {
  formatArabic,
  formatCalendarDate,
  formatEnglish,
  type Interview,
  type Language,
  type MessageTexts,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendPersonalMessages } from '../messages/sendMessage';
import { listStudentLinks } from '../students/rosterQueries';

const SUBJECTS = {
  proposed: { en: 'Interview proposed', ar: 'اقتراح موعد لقاء' },
  booked: { en: 'Interview booked', ar: 'حُجز موعد لقاء' },
  confirmed: { en: 'Interview confirmed', ar: 'تأكّد موعد اللقاء' },
  moved: { en: 'Interview moved', ar: 'تغيّر موعد اللقاء' },
  cancelled: { en: 'Interview cancelled', ar: 'أُلغي اللقاء' },
  reminder: { en: 'Interview reminder', ar: 'تذكير بموعد اللقاء' },
};

export type InterviewEvent = keyof typeof SUBJECTS;

function formatStart({ date, startTime }: Interview, language: Language): string {
  return `${formatCalendarDate(date, 'weekdayDayMonth', language)} · ${startTime}`;
}

function joinLines(lines: string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

function createTexts(interview: Interview, event: InterviewEvent): MessageTexts {
  const { teacherName, studentName, location, note } = interview;
  const isUnconfirmed = interview.status === 'proposed';
  return {
    en: {
      subject: SUBJECTS[event].en,
      body: joinLines([
        formatEnglish`Parent-teacher interview about ${studentName}, with ${teacherName}.`,
        formatStart(interview, 'en'),
        location,
        note,
        isUnconfirmed ? 'A parent still needs to confirm this time.' : '',
      ]),
    },
    ar: {
      subject: SUBJECTS[event].ar,
      body: joinLines([
        formatArabic`لقاء ولي الأمر بشأن ${studentName} مع ${teacherName}.`,
        formatStart(interview, 'ar'),
        location,
        note,
        isUnconfirmed ? 'هذا الموعد بانتظار تأكيد ولي الأمر.' : '',
      ]),
    },
  };
}

/** The push names no child. */
function createMessage(
  interview: Interview,
  event: InterviewEvent,
  userId: string,
): PersonalMessage {
  const { organizationId, teacherId, studentId } = interview;
  const page = userId === teacherId ? 'interviews' : `family-interviews?studentId=${studentId}`;
  return {
    organizationId,
    userIds: [userId],
    type: 'interview',
    texts: createTexts(interview, event),
    pushTexts: {
      en: { subject: SUBJECTS[event].en, body: formatStart(interview, 'en') },
      ar: { subject: SUBJECTS[event].ar, body: formatStart(interview, 'ar') },
    },
    linkPath: `/portal/${organizationId}/${page}`,
  };
}

/** Tells each interview's teacher and the student's parents, except `actorId`, who caused `event`. */
export async function sendInterviewMessages(
  client: PoolClient,
  interviews: Interview[],
  { event, actorId }: { event: InterviewEvent; actorId?: string },
  now: Date,
): Promise<void> {
  const studentIds = interviews.map(interview => interview.studentId);
  const parentLinks = await listStudentLinks(client, studentIds, ['parent']);
  const messages = interviews.flatMap(interview => {
    const parentIds = parentLinks
      .filter(link => link.studentId === interview.studentId)
      .map(link => link.userId);
    return [...new Set([interview.teacherId, ...parentIds])]
      .filter(userId => userId !== null)
      .filter(userId => userId !== actorId)
      .map(userId => createMessage(interview, event, userId));
  });
  await sendPersonalMessages(client, messages, now);
}
