import {
  formatArabic,
  formatBillingPeriod,
  formatCalendarDate,
  formatEnglish,
  formatMoney,
  type FeeCharge,
  type MessageTexts,
} from '@riwaq/core';
import type { PoolClient } from 'pg';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendPersonalMessages } from '../messages/sendMessage';
import { getSchoolSettings } from '../school/structureQueries';
import { listStudentLinks } from '../students/rosterQueries';
import type { BillableSchool, BillingScope } from './billingQueries';
import { claimNewlyOverdueCharges } from './chargeQueries';

function createOverdueTexts(
  charge: FeeCharge,
  currency: string,
  organizationName: string,
): MessageTexts {
  const { studentName, feeName, balance, dueDate } = charge;
  return {
    en: {
      subject: formatEnglish`A fee for ${studentName} is overdue`,
      body: formatEnglish`${feeName} (${formatBillingPeriod(charge, 'en')}) was due on ${formatCalendarDate(dueDate, 'dayMonth', 'en')}, and ${formatMoney(balance, currency, 'en')} is still to pay. If you’ve already paid, or would like to talk about it, please contact ${organizationName}.`,
    },
    ar: {
      subject: formatArabic`تأخر سداد رسوم ${studentName}`,
      body: formatArabic`حلّ موعد سداد ${feeName} (${formatBillingPeriod(charge, 'ar')}) في ${formatCalendarDate(dueDate, 'dayMonth', 'ar')}، والمتبقي ${formatMoney(balance, currency, 'ar')}. إن كنت قد سددت أو أردت التحدث في الأمر، فيُرجى التواصل مع ${organizationName}.`,
    },
  };
}

/** Tells the guardians of each overdue charge, once per charge. */
export async function sendOverdueMessages(
  client: PoolClient,
  school: BillableSchool & BillingScope,
  now: Date,
): Promise<void> {
  const { organizationId, organizationName } = school;
  const charges = await claimNewlyOverdueCharges(client, school);
  const { currency } = await getSchoolSettings(client, organizationId);
  const links = await listStudentLinks(
    client,
    charges.map(charge => charge.studentId),
    ['parent'],
  );
  const messages = charges.map((charge): PersonalMessage => ({
    organizationId,
    userIds: links.filter(link => link.studentId === charge.studentId).map(link => link.userId),
    type: 'fee',
    texts: createOverdueTexts(charge, currency, organizationName),
    pushTexts: {
      en: { subject: organizationName, body: 'You have a new message about fees.' },
      ar: { subject: organizationName, body: 'لديك رسالة جديدة بشأن الرسوم.' },
    },
    linkPath: `/portal/${organizationId}/charges/${charge.id}`,
    deduplicationKey: `fee_overdue:${charge.id}`,
  }));
  await sendPersonalMessages(
    client,
    messages.filter(message => message.userIds.length > 0),
    now,
  );
}
