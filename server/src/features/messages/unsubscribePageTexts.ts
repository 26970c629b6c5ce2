import type { Language } from '@riwaq/core';

interface UnsubscribePageTexts {
  formatQuestion(organizationName: string): string;
  formatConfirmation(organizationName: string): string;
  explanation: string;
  unsubscribe: string;
  settings: string;
  invalidTitle: string;
  invalidMessage: string;
}

export const UNSUBSCRIBE_PAGE_TEXTS: Record<Language, UnsubscribePageTexts> = {
  en: {
    formatQuestion: name => `Stop emails from ${name}?`,
    formatConfirmation: name => `You’ve unsubscribed from ${name}`,
    explanation:
      'Their notices will still be in your Riwaq inbox. Personal notices, such as an absence or a fee, still arrive by email.',
    unsubscribe: 'Unsubscribe',
    settings: 'Change notification settings',
    invalidTitle: 'This link doesn’t work',
    invalidMessage: 'It may be incomplete. You can still turn emails off in Riwaq.',
  },
  ar: {
    formatQuestion: name => `هل تريد إيقاف رسائل البريد من ${name}؟`,
    formatConfirmation: name => `ألغيت اشتراكك في بريد ${name}`,
    explanation:
      'ستبقى إعلاناتهم في رسائلك على رواق. أما الإشعارات الشخصية، كالغياب والرسوم، فتصلك بالبريد كالمعتاد.',
    unsubscribe: 'إلغاء الاشتراك',
    settings: 'تغيير إعدادات الإشعارات',
    invalidTitle: 'هذا الرابط لا يعمل',
    invalidMessage: 'ربما يكون ناقصًا. يمكنك إيقاف رسائل البريد من داخل رواق.',
  },
};
