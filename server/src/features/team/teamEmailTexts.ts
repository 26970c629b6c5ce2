import {
  formatArabic,
  formatEnglish,
  formatInvitationCode,
  INVITATION_LIFETIME_DAYS,
  type Language,
  type Role,
} from '@riwaq/core';
import type { ActionEmailTexts } from '../../email/sendActionEmail';
import type { InvitationRecord } from './invitationQueries';

const ROLE_NAMES: Record<Role, Record<Language, string>> = {
  mosque_admin: { en: 'an admin', ar: 'مشرف' },
  school_admin: { en: 'an admin', ar: 'مشرف' },
  teacher: { en: 'a teacher', ar: 'معلم' },
  parent: { en: 'a parent', ar: 'ولي أمر' },
  student: { en: 'a student', ar: 'طالب' },
};

export function createInvitationTexts({
  organizationName,
  inviterName,
  role,
  code,
}: InvitationRecord): ActionEmailTexts {
  return {
    en: {
      subject: formatEnglish`Join ${organizationName} on Riwaq`,
      body: formatEnglish`Assalamu alaikum.\n\n${inviterName ?? 'An admin'} has invited you to join ${organizationName} as ${ROLE_NAMES[role].en}. Sign in or create an account with this email address to accept.\n\nIn the app, you can also enter the code ${formatInvitationCode(code)}. It works once, within ${INVITATION_LIFETIME_DAYS} days.`,
      actionLabel: 'See the invitation',
      footer: 'If you weren’t expecting this, you can ignore this email.',
    },
    ar: {
      subject: formatArabic`انضم إلى ${organizationName} في رواق`,
      body: formatArabic`السلام عليكم.\n\nوصلتك دعوة من ${inviterName ?? 'أحد المشرفين'} للانضمام إلى ${organizationName} بصفة ${ROLE_NAMES[role].ar}. سجّل الدخول أو أنشئ حسابًا بهذا البريد لقبول الدعوة.\n\nويمكنك إدخال الرمز ${formatInvitationCode(code)} في التطبيق. يعمل مرة واحدة خلال ${INVITATION_LIFETIME_DAYS} يومًا.`,
      actionLabel: 'عرض الدعوة',
      footer: 'إن لم تكن تنتظر هذه الدعوة فتجاهل الرسالة.',
    },
  };
}

export function createRedemptionTexts({
  organizationName,
  role,
}: InvitationRecord): ActionEmailTexts {
  return {
    en: {
      subject: formatEnglish`Someone is waiting to join ${organizationName}`,
      body: formatEnglish`Assalamu alaikum.\n\nSomeone has used your code to join as ${ROLE_NAMES[role].en}. They get access once an admin confirms them.`,
      actionLabel: 'See who it is',
      footer: 'You are getting this because you created the code.',
    },
    ar: {
      subject: formatArabic`شخص ينتظر الانضمام إلى ${organizationName}`,
      body: formatArabic`السلام عليكم.\n\nاستخدم أحدهم رمزك للانضمام بصفة ${ROLE_NAMES[role].ar}. يحصل على الصلاحية بعد تأكيد أحد المشرفين.`,
      actionLabel: 'عرض الطلب',
      footer: 'وصلتك هذه الرسالة لأنك أنشأت الرمز.',
    },
  };
}

export function createConfirmationTexts({
  organizationName,
  role,
}: InvitationRecord): ActionEmailTexts {
  return {
    en: {
      subject: formatEnglish`Welcome to ${organizationName}`,
      body: formatEnglish`Assalamu alaikum.\n\n${organizationName} has confirmed you as ${ROLE_NAMES[role].en}. Your portal is ready.`,
      actionLabel: 'Open the portal',
      footer: 'You are getting this because you used an invitation code.',
    },
    ar: {
      subject: formatArabic`مرحبًا بك في ${organizationName}`,
      body: formatArabic`السلام عليكم.\n\nتم تأكيد انضمامك إلى ${organizationName} بصفة ${ROLE_NAMES[role].ar}. بوابتك جاهزة.`,
      actionLabel: 'فتح البوابة',
      footer: 'وصلتك هذه الرسالة لأنك استخدمت رمز دعوة.',
    },
  };
}
