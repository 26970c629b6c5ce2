import type { Language } from '../locale/language';

// The outlets are drawn outside the app, where its catalogues are not loaded.

const ENGLISH_TEXTS = {
  prayerNames: {
    fajr: 'Fajr',
    sunrise: 'Sunrise',
    dhuhr: 'Dhuhr',
    asr: 'Asr',
    maghrib: 'Maghrib',
    isha: 'Isha',
    jumuah: 'Jumu’ah',
  },
  prayerTimes: 'Prayer times',
  adhan: 'Adhan',
  iqamah: 'Iqamah',
  date: 'Date',
  hijriDate: 'Hijri',
  entered: 'Set by mosque',
  calculated: 'Calculated',
  calculatedNote: 'Calculated: the mosque has not entered its own times for these days.',
  describeUpdate: (date: string) => `Times last updated ${date}`,
  today: 'Today',
  tomorrow: 'Tomorrow',
  describeStartTime: (time: string) => `Starts at ${time}`,
  describeSpecialCountdown: (name: string) => `${name} in`,
  describeAdhanCountdown: (prayer: string) => `${prayer} in`,
  describeIqamahCountdown: (prayer: string) => `${prayer} iqamah in`,
  describeIqamahChange: (prayer: string, time: string, weekday: string) =>
    `${prayer} iqamah changes to ${time} on ${weekday}`,
  describeFast: (startTime: string, endTime: string) =>
    `Suhoor ends ${startTime} · Iftar ${endTime}`,
};

export type OutletTexts = typeof ENGLISH_TEXTS;

const ARABIC_TEXTS: OutletTexts = {
  prayerNames: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
    jumuah: 'الجمعة',
  },
  prayerTimes: 'مواقيت الصلاة',
  adhan: 'الأذان',
  iqamah: 'الإقامة',
  date: 'التاريخ',
  hijriDate: 'الهجري',
  entered: 'من المسجد',
  calculated: 'محسوبة',
  calculatedNote: 'محسوبة: لم يحدد المسجد مواقيته لهذه الأيام.',
  describeUpdate: date => `آخر تحديث للمواقيت ${date}`,
  today: 'اليوم',
  tomorrow: 'غدًا',
  describeStartTime: time => `تبدأ الساعة ${time}`,
  describeSpecialCountdown: name => `${name} بعد`,
  describeAdhanCountdown: prayer => `صلاة ${prayer} بعد`,
  describeIqamahCountdown: prayer => `إقامة ${prayer} بعد`,
  describeIqamahChange: (prayer, time, weekday) =>
    `تتغير إقامة ${prayer} إلى ${time} يوم ${weekday}`,
  describeFast: (startTime, endTime) => `الإمساك ${startTime} · الإفطار ${endTime}`,
};

export const OUTLET_TEXTS: Record<Language, OutletTexts> = { en: ENGLISH_TEXTS, ar: ARABIC_TEXTS };
