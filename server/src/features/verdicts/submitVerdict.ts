import { formatArabic, formatEnglish, type RosterStudent } from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { sendSchoolAdminMessage, type SchoolAdminMessage } from '../school/sendSchoolAdminMessage';
import { lockVerdict, upsertVerdict } from './verdictQueries';

function createReviewMessage(organizationId: string, studentName: string): SchoolAdminMessage {
  return {
    organizationId,
    type: 'verdict',
    texts: {
      en: {
        subject: 'A verdict to review',
        body: formatEnglish`${studentName} has written about their time at the school. It appears on your public page once you approve it.`,
      },
      ar: {
        subject: 'رأي خريج بانتظار المراجعة',
        body: formatArabic`وصل رأي من ${studentName} عن الدراسة في المدرسة. يظهر على صفحتك العامة بعد موافقتك عليه.`,
      },
    },
    pushTexts: {
      en: { subject: 'A verdict to review', body: 'A graduate has written about your school.' },
      ar: { subject: 'رأي خريج بانتظار المراجعة', body: 'كتب أحد الخريجين رأيه في مدرستك.' },
    },
    linkPath: `/portal/${organizationId}/verdicts`,
  };
}

/** Tells the admins when the verdict enters their queue, so not about an edit while it is pending. */
export async function submitVerdict(
  client: PoolClient,
  access: OrganizationAccess,
  student: RosterStudent,
  text: string,
  now: Date,
): Promise<void> {
  const { organizationId } = access;
  const storedVerdict = await lockVerdict(client, organizationId, student.id);
  await upsertVerdict(client, access, student.id, text, now);
  if (storedVerdict?.status !== 'pending' && storedVerdict?.text !== text) {
    await sendSchoolAdminMessage(client, createReviewMessage(organizationId, student.name), now);
  }
}
