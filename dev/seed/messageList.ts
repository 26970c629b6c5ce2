import type { MessageAudience, MessageText, MessageType } from '@riwaq/core';
import { createSeedListingId } from './seedCarpool';
import { createSeedEventId } from './seedEvents';
import { createSeedId, SEED_MOSQUE_ID, SEED_SCHOOL_ID } from './seedIds';
import type { TestLoginName } from './testLogins';

export interface SeedMessage extends MessageText {
  hoursAgo: number;
  organizationId: string | null;
  /** Defaults to `announcement`. */
  type?: MessageType;
  /** Either `audience` or `recipient` is set. */
  audience?: MessageAudience;
  recipient?: TestLoginName;
  author?: TestLoginName;
  arabicText?: MessageText;
  linkPath?: string;
}

const MOSQUE_NOTICE = {
  organizationId: SEED_MOSQUE_ID,
  audience: 'followers',
  author: 'mosqueAdmin',
} as const;
const SCHOOL_NOTICE = {
  organizationId: SEED_SCHOOL_ID,
  audience: 'school_all',
  author: 'schoolAdmin',
} as const;

export const SEED_MESSAGES: SeedMessage[] = [
  {
    ...MOSQUE_NOTICE,
    hoursAgo: 2.1,
    subject: 'Car park closed this Jumu’ah',
    body: 'Assalamu alaikum,\n\nThe car park is being resurfaced and will be closed all day on Friday. Please walk, share a ride or use the Mill Road car park, and keep our neighbours’ driveways clear.\n\nThe four blue badge spaces by the side entrance stay open.\n\nJazakum Allahu khairan,\nThe mosque committee',
  },
  {
    ...MOSQUE_NOTICE,
    hoursAgo: 19.4,
    subject: 'Winter food bank: can you help?',
    body: 'We are supporting 85 families this month and are short of rice, cooking oil, tinned tomatoes and nappies. Leave donations in the green crates in the foyer.\n\nWe also need two drivers for Saturday morning deliveries.',
  },
  {
    ...MOSQUE_NOTICE,
    hoursAgo: 76.8,
    subject: 'Janazah after Dhuhr',
    body: 'Inna lillahi wa inna ilayhi raji’un. The funeral prayer for Haji Abdul Matin, who opened our doors for Fajr for over twenty years, will follow Dhuhr today. Please remember him and his family in your du’a.',
  },
  {
    ...MOSQUE_NOTICE,
    hoursAgo: 214.3,
    subject: 'The new wudu area is open',
    body: 'Alhamdulillah, the work is finished. There are twelve seats, warm water and a step-free washroom on each side. Thank you to everyone who gave.',
  },
  {
    ...MOSQUE_NOTICE,
    hoursAgo: 475.6,
    subject: 'Lost property: last call',
    body: 'Coats, umbrellas and a good many reading glasses are waiting in the office. Anything unclaimed by the end of the month goes to charity.',
  },
  {
    organizationId: createSeedId('Riverside Islamic Centre'),
    audience: 'followers',
    hoursAgo: 51.2,
    subject: 'Use the Barge Wharf entrance',
    body: 'The towpath gate is closed for repairs for two weeks. The main entrance on Barge Wharf is open for every prayer.',
  },
  {
    organizationId: createSeedId('Baitul Aman Mosque'),
    audience: 'followers',
    hoursAgo: 139.5,
    subject: 'Beginners’ Arabic: a few places left',
    body: 'Our ten-week evening course starts next month. No experience is needed. Ask at the office after any prayer.',
  },
  {
    ...SCHOOL_NOTICE,
    hoursAgo: 4.6,
    subject: 'Pick-up moves to the side gate',
    body: 'While the front steps are repaired, please collect children from the side gate on Weavers Yard. A member of staff will be there until every child has been collected.',
  },
  {
    ...SCHOOL_NOTICE,
    audience: 'role:teacher',
    hoursAgo: 21.7,
    subject: 'Staff meeting after lessons',
    body: 'We will meet in the library for half an hour to agree the exam timetable. Please bring your class’s progress notes.',
  },
  {
    ...SCHOOL_NOTICE,
    audience: 'role:parent',
    hoursAgo: 98.4,
    subject: 'Ten minutes of revision at home',
    body: 'Children who recite to a parent each evening keep far more of what they learn. This week’s passage is in your child’s lessons in the portal.',
  },
  {
    organizationId: null,
    type: 'carpool',
    recipient: 'member',
    hoursAgo: 26.3,
    subject: 'Omar Siddiq accepted your reply',
    body: 'You have a seat from Stratford station.',
    arabicText: { subject: 'قُبل ردك على رحلة Omar Siddiq', body: 'لك مقعد من Stratford station.' },
    linkPath: `/carpool/${createSeedListingId('Stratford station')}`,
  },
  {
    organizationId: SEED_MOSQUE_ID,
    type: 'event',
    audience: 'followers',
    hoursAgo: 42.9,
    subject: 'New event: Community dinner',
    body: 'Everyone is welcome. Open the event for the time and place, and to share a ride.',
    arabicText: {
      subject: 'فعالية جديدة: Community dinner',
      body: 'الجميع مدعوون. افتح الفعالية لمعرفة الوقت والمكان ولمشاركة رحلة.',
    },
    linkPath: `/events/${createSeedEventId('Community dinner')}`,
  },
  {
    organizationId: SEED_SCHOOL_ID,
    type: 'recognition',
    recipient: 'parent',
    hoursAgo: 45.1,
    subject: 'Aisha is student of the month',
    body: 'Noor Academy has recognised Aisha Mansour for her steady work and her kindness to younger students.',
    arabicText: {
      subject: 'عائشة طالبة الشهر',
      body: 'كرّمت Noor Academy عائشة منصور لاجتهادها ولطفها مع الصغار.',
    },
    linkPath: '/portal',
  },
];
