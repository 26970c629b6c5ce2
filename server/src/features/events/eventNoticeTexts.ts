import {
  formatArabic,
  formatEnglish,
  type EventInput,
  type Language,
  type MessageTexts,
} from '@riwaq/core';

export type EventChange = 'rescheduled' | 'cancelled';

interface ChangeDetails {
  title: string;
  time: Record<Language, string>;
  isSeries: boolean;
}

function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function createNewEventTexts(
  { title, description, venue, isWeekly }: EventInput,
  time: Record<Language, string>,
): MessageTexts {
  return {
    en: {
      subject: formatEnglish`New event: ${title}`,
      body: joinParagraphs(
        isWeekly ? formatEnglish`Every week from ${time.en}` : time.en,
        venue,
        description,
      ),
    },
    ar: {
      subject: formatArabic`فعالية جديدة: ${title}`,
      body: joinParagraphs(
        isWeekly ? formatArabic`كل أسبوع ابتداءً من ${time.ar}` : time.ar,
        venue,
        description,
      ),
    },
  };
}

export const EVENT_CHANGE_TEXTS: Record<EventChange, (details: ChangeDetails) => MessageTexts> = {
  rescheduled: ({ title, time, isSeries }) => ({
    en: {
      subject: formatEnglish`New time: ${title}`,
      body: joinParagraphs(
        formatEnglish`The times of this event have changed. It starts on ${time.en}.`,
        isSeries && 'The weeks after it have changed in the same way.',
      ),
    },
    ar: {
      subject: formatArabic`موعد جديد: ${title}`,
      body: joinParagraphs(
        formatArabic`تغيّر موعد هذه الفعالية. تبدأ يوم ${time.ar}.`,
        isSeries && 'وينطبق التغيير نفسه على الأسابيع التالية.',
      ),
    },
  }),
  cancelled: ({ title, time, isSeries }) => ({
    en: {
      subject: formatEnglish`Cancelled: ${title}`,
      body: joinParagraphs(
        formatEnglish`This event will not take place on ${time.en}.`,
        isSeries && 'The weeks after it are cancelled too.',
      ),
    },
    ar: {
      subject: formatArabic`أُلغيت: ${title}`,
      body: joinParagraphs(
        formatArabic`لن تُقام هذه الفعالية يوم ${time.ar}.`,
        isSeries && 'وقد أُلغيت الأسابيع التالية أيضًا.',
      ),
    },
  }),
};
