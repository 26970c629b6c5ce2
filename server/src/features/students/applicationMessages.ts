import {
  formatArabic,
  formatCalendarDate,
  formatEnglish,
  formatSectionName,
  type ApplicationAcceptance,
  type ApplicationDecision,
  type MessageTexts,
  type ReceivedApplication,
  type SectionName,
} from '@riwaq/core';
import type { PersonalMessage } from '../messages/outgoingMessage';
import type { SchoolAdminMessage } from '../school/sendSchoolAdminMessage';

/** The push names no child. */
export function createSubmissionMessage({
  organizationId,
  organizationName,
  applicantName,
  studentName,
  programName,
}: ReceivedApplication): SchoolAdminMessage {
  return {
    organizationId,
    type: 'application',
    texts: {
      en: {
        subject: formatEnglish`New application for ${studentName}`,
        body: formatEnglish`${applicantName} has applied for a place for ${studentName} in ${programName}.`,
      },
      ar: {
        subject: formatArabic`طلب التحاق جديد: ${studentName}`,
        body: formatArabic`وصل طلب من ${applicantName} لالتحاق ${studentName} ببرنامج ${programName}.`,
      },
    },
    pushTexts: {
      en: { subject: organizationName, body: 'There is a new application to review.' },
      ar: { subject: organizationName, body: 'طلب التحاق جديد بانتظار المراجعة.' },
    },
    linkPath: `/portal/${organizationId}/applications`,
  };
}

export function createAcceptanceTexts(
  { studentName, organizationName }: ReceivedApplication,
  { joinedOn, note }: ApplicationAcceptance,
  section: SectionName,
): MessageTexts {
  const sectionName = formatSectionName(section);
  return {
    en: {
      subject: formatEnglish`${studentName} has a place`,
      body: formatEnglish`${organizationName} has accepted your application. ${studentName} joins ${sectionName} on ${formatCalendarDate(joinedOn, 'dayMonthYear', 'en')}.\n\n${note}`.trim(),
    },
    ar: {
      subject: formatArabic`تم قبول ${studentName}`,
      body: formatArabic`قُبل طلبك في ${organizationName}. تبدأ دراسة ${studentName} في ${sectionName} بتاريخ ${formatCalendarDate(joinedOn, 'dayMonthYear', 'ar')}.\n\n${note}`.trim(),
    },
  };
}

export function createRejectionTexts(
  { studentName, organizationName, programName }: ReceivedApplication,
  note: string,
): MessageTexts {
  return {
    en: {
      subject: formatEnglish`Your application for ${studentName}`,
      body: formatEnglish`${organizationName} can’t offer ${studentName} a place in ${programName} at the moment.\n\n${note}`.trim(),
    },
    ar: {
      subject: formatArabic`طلب التحاق ${studentName}`,
      body: formatArabic`يتعذر على ${organizationName} قبول ${studentName} في ${programName} حاليًا.\n\n${note}`.trim(),
    },
  };
}

/** The push names neither the child nor the decision. */
export function createDecisionMessage(
  { id, organizationId, organizationName, applicantId }: ReceivedApplication,
  { status }: ApplicationDecision,
  texts: MessageTexts,
): PersonalMessage {
  return {
    organizationId,
    userIds: [applicantId],
    type: 'application',
    texts,
    pushTexts: {
      en: { subject: organizationName, body: 'There is a decision on your application.' },
      ar: { subject: organizationName, body: 'صدر قرار بشأن طلبك.' },
    },
    linkPath: '/applications',
    deduplicationKey: `application_${status}:${id}`,
  };
}
