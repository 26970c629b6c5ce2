import type { Language } from '@riwaq/core';

const ENGLISH_TEXTS = {
  silencePhone: 'Please silence your phone',
  straightenRows: 'Straighten the rows and close the gaps',
  laterSessions: 'Then',
  fullScreen: 'Full screen',
  savedTimes: 'Offline · showing saved times',
  statusMessages: {
    loading: 'Loading prayer times…',
    offline: 'Connect this screen to the internet once, and the times will appear.',
    notFound:
      'This mosque has no public display. Check the link under “Screen and website” in the portal.',
  },
};

const ARABIC_TEXTS: typeof ENGLISH_TEXTS = {
  silencePhone: 'يُرجى وضع الهاتف على الصامت',
  straightenRows: 'سوّوا صفوفكم وسدّوا الفُرَج',
  laterSessions: 'ثم',
  fullScreen: 'ملء الشاشة',
  savedTimes: 'بلا اتصال · تُعرض المواقيت المحفوظة',
  statusMessages: {
    loading: 'جارٍ تحميل المواقيت…',
    offline: 'صِل هذه الشاشة بالإنترنت مرة واحدة لتظهر المواقيت.',
    notFound: 'ليست لهذا المسجد شاشة عامة. راجع الرابط في صفحة «الشاشة والموقع» في البوابة.',
  },
};

export const DISPLAY_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ar: ARABIC_TEXTS,
};
