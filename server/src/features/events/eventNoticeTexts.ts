import type { EventInput, Language, MessageTexts } from '@riwaq/core';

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
      subject: `New event: ${title}`,
      body: joinParagraphs(isWeekly ? `Every week from ${time.en}` : time.en, venue, description),
    },
    ar: {
      subject: `فعالية جديدة: ${title}`,
      body: joinParagraphs(
        isWeekly ? `كل أسبوع ابتداءً من ${time.ar}` : time.ar,
        venue,
        description,
      ),
    },
  };
}

export const EVENT_CHANGE_TEXTS: Record<EventChange, (details: ChangeDetails) => MessageTexts> = {
  rescheduled: ({ title, time, isSeries }) => ({
    en: {
      subject: `New time: ${title}`,
      body: joinParagraphs(
        `The times of this event have changed. It starts on ${time.en}.`,
        isSeries && 'The weeks after it have changed in the same way.',
      ),
    },
    ar: {
      subject: `موعد جديد: ${title}`,
      body: joinParagraphs(
        `تغيّر موعد هذه الفعالية. تبدأ يوم ${time.ar}.`,
        isSeries && 'وينطبق التغيير نفسه على الأسابيع التالية.',
      ),
    },
  }),
  cancelled: ({ title, time, isSeries }) => ({
    en: {
      subject: `Cancelled: ${title}`,
      body: joinParagraphs(
        `This event will not take place on ${time.en}.`,
        isSeries && 'The weeks after it are cancelled too.',
      ),
    },
    ar: {
      subject: `أُلغيت: ${title}`,
      body: joinParagraphs(
        `لن تُقام هذه الفعالية يوم ${time.ar}.`,
        isSeries && 'وقد أُلغيت الأسابيع التالية أيضًا.',
      ),
    },
  }),
};
