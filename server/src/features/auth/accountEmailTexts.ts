import type { Language } from '@riwaq/core';
import type { EmailTokenPurpose } from './tokenQueries';

interface AccountEmailText {
  subject: string;
  body: string;
  actionLabel: string;
  footer: string;
}

export const ACCOUNT_EMAIL_TEXTS: Record<EmailTokenPurpose, Record<Language, AccountEmailText>> = {
  verify_email: {
    en: {
      subject: 'Confirm your email',
      body: 'Assalamu alaikum, and welcome to Riwaq.\n\nConfirm this address to get notices from your mosque and school. The link works for 3 days.',
      actionLabel: 'Confirm my email',
      footer: 'If you didn’t create a Riwaq account, you can ignore this email.',
    },
    ar: {
      subject: 'أكّد بريدك الإلكتروني',
      body: 'السلام عليكم، ومرحبًا بك في رواق.\n\nأكّد هذا العنوان لتصلك إعلانات مسجدك ومدرستك. الرابط صالح لمدة 3 أيام.',
      actionLabel: 'تأكيد بريدي',
      footer: 'إن لم تُنشئ حسابًا في رواق فتجاهل هذه الرسالة.',
    },
  },
  reset_password: {
    en: {
      subject: 'Reset your password',
      body: 'Assalamu alaikum.\n\nUse this link to choose a new Riwaq password. It works once, within the next hour.',
      actionLabel: 'Choose a new password',
      footer: 'If you didn’t ask for this, ignore this email. Your password stays the same.',
    },
    ar: {
      subject: 'إعادة تعيين كلمة المرور',
      body: 'السلام عليكم.\n\nاستخدم هذا الرابط لاختيار كلمة مرور جديدة في رواق. يعمل مرة واحدة خلال ساعة.',
      actionLabel: 'اختيار كلمة مرور جديدة',
      footer: 'إن لم تطلب ذلك فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي.',
    },
  },
};
