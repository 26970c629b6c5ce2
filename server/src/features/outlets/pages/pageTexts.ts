import type { FacilityKind, Language } from '@riwaq/core';

const ENGLISH_TEXTS = {
  appName: 'Riwaq',
  languageName: 'English',
  timeFormats: { '12h': '12-hour clock', '24h': '24-hour clock' },
  todaysPrayers: 'Today’s prayers',
  prayer: 'Prayer',
  iqamahNote: 'Iqamah times are in bold.',
  fullTimetable: 'Full timetable',
  follow: 'Follow in Riwaq',
  directions: 'Directions',
  subscribe: 'Add to calendar',
  print: 'Print (PDF)',
  events: 'Coming up',
  about: 'About',
  facilities: 'Facilities',
  contact: 'Visit or get in touch',
  attribution: '© OpenStreetMap contributors',
  findMosque: 'Find a mosque',
  errors: {
    notFound: {
      title: 'We couldn’t find that page',
      message: 'The link may be mistyped, or the page isn’t public yet.',
    },
    unavailable: {
      title: 'Something went wrong',
      message: 'There’s a problem on our side. Please try again shortly.',
    },
  },
  facilityNames: {
    womens_area: 'Women’s area',
    wudu: 'Wudu',
    parking: 'Parking',
    step_free: 'Step-free',
    library: 'Library',
    classes: 'Classes',
    funeral_service: 'Funeral service',
    nikah_service: 'Nikah service',
    community_hall: 'Community hall',
    childrens_area: 'Children’s area',
    hearing_loop: 'Hearing loop',
    food_bank: 'Food bank',
    other: 'Other',
  } satisfies Record<FacilityKind, string>,
};

export type PageTexts = typeof ENGLISH_TEXTS;

const ARABIC_TEXTS: PageTexts = {
  appName: 'رواق',
  languageName: 'العربية',
  timeFormats: { '12h': 'نظام 12 ساعة', '24h': 'نظام 24 ساعة' },
  todaysPrayers: 'صلوات اليوم',
  prayer: 'الصلاة',
  iqamahNote: 'أوقات الإقامة بالخط العريض.',
  fullTimetable: 'الجدول الكامل',
  follow: 'تابع في رواق',
  directions: 'الاتجاهات',
  subscribe: 'أضف إلى التقويم',
  print: 'طباعة (PDF)',
  events: 'الفعاليات القادمة',
  about: 'نبذة',
  facilities: 'المرافق',
  contact: 'للزيارة والتواصل',
  attribution: '© مساهمو OpenStreetMap',
  findMosque: 'ابحث عن مسجد',
  errors: {
    notFound: {
      title: 'لم نجد هذه الصفحة',
      message: 'قد يكون الرابط خاطئًا، أو أن الصفحة لم تُنشر بعد.',
    },
    unavailable: { title: 'حدث خطأ ما', message: 'حدث خلل لدينا. حاول بعد قليل.' },
  },
  facilityNames: {
    womens_area: 'مصلى النساء',
    wudu: 'مكان للوضوء',
    parking: 'مواقف سيارات',
    step_free: 'مدخل بلا درج',
    library: 'مكتبة',
    classes: 'دروس',
    funeral_service: 'خدمة الجنائز',
    nikah_service: 'عقد النكاح',
    community_hall: 'قاعة مناسبات',
    childrens_area: 'ركن الأطفال',
    hearing_loop: 'نظام لضعاف السمع',
    food_bank: 'بنك الطعام',
    other: 'أخرى',
  },
};

export const PAGE_TEXTS: Record<Language, PageTexts> = { en: ENGLISH_TEXTS, ar: ARABIC_TEXTS };
