import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR, type IdeaStatus } from '@riwaq/core';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { CONGREGATION } from './seedUsers';
import { TEST_LOGINS } from './testLogins';

const SPAM_TEXT = 'CHEAP UMRAH PACKAGES!!! Send your passport and card details today to book.';

const IDEAS: [text: string, status: IdeaStatus, voteCount: number][] = [
  ['Janazah announcements that reach nearby mosques as well as our own', 'open', 48],
  ['A volunteer rota, so we can sign up for iftar, cleaning and car park duty', 'open', 35],
  ['Show which language each Jumu’ah khutbah is in', 'open', 27],
  ['A lost and found board for each mosque', 'open', 19],
  ['Let a family read the Quran together and share out the thirty juz', 'open', 12],
  ['A home screen widget with the next iqamah', 'planned', 53],
  ['Recitation audio in the Quran reader', 'planned', 44],
  ['A dark theme for checking Fajr times at night', 'done', 51],
  ['Print the month’s timetable for the noticeboard', 'done', 30],
  [SPAM_TEXT, 'open', 0],
];

async function seedModeration({ client, now }: SeedContext): Promise<void> {
  await insertRows(
    client,
    'post_reports',
    [
      { reporter_id: TEST_LOGINS.parent.id, reason: 'spam', note: '' },
      { reporter_id: TEST_LOGINS.teacher.id, reason: 'unsafe', note: 'It asks for card details.' },
    ].map((report, index) => ({
      ...report,
      post_type: 'idea',
      post_id: createSeedId(SPAM_TEXT),
      reported_text: SPAM_TEXT,
      created_at: new Date(now.getTime() - (5 - index) * MILLISECONDS_PER_HOUR),
    })),
  );
  // The server treats a write to a post that is missing from the log as a new post.
  await client.query('INSERT INTO post_log SELECT type, id, author_id, $1 FROM posts', [
    new Date(now.getTime() - MILLISECONDS_PER_DAY),
  ]);
}

export async function seedIdeas(context: SeedContext): Promise<void> {
  await insertRows(
    context.client,
    'ideas',
    IDEAS.map(([text, status], index) => ({
      id: createSeedId(text),
      author_id: CONGREGATION.at(-1 - index)?.id,
      text,
      status,
      created_at: new Date(context.now.getTime() - (28 - index * 3) * MILLISECONDS_PER_DAY),
    })),
  );
  await insertRows(
    context.client,
    'idea_votes',
    IDEAS.flatMap(([text, , voteCount]) =>
      CONGREGATION.slice(0, voteCount).map(user => ({
        idea_id: createSeedId(text),
        user_id: user.id,
      })),
    ),
  );
  await seedModeration(context);
}
