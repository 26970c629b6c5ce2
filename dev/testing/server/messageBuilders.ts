import type { MessageTexts } from '@riwaq/core';
import { runInTransaction } from '../../../server/src/database/queries';
import { insertFollow } from '../../../server/src/features/currentUser/followQueries';
import type {
  Broadcast,
  PersonalMessage,
} from '../../../server/src/features/messages/outgoingMessage';
import { sendMessage } from '../../../server/src/features/messages/sendMessage';
import { createUser, type ColumnValues, type TestUser } from './builders';
import type { TestServer } from './testServer';

type WithOptionalContent<Message> = Omit<Message, 'type' | 'texts'> & Partial<Message>;

export const TEST_MESSAGE_TEXTS: MessageTexts = {
  en: { subject: 'Car park closed', body: 'Please use Mill Road.' },
  ar: { subject: 'الموقف مغلق', body: 'يرجى استخدام شارع ميل.' },
};

export async function createFollower(
  server: TestServer,
  organizationId: string,
  columns?: ColumnValues,
): Promise<TestUser> {
  const user = await createUser(server, columns);
  await insertFollow(server.pool, user.id, organizationId, server.clock.getNow());
  return user;
}

/** By default an announcement with TEST_MESSAGE_TEXTS. Its jobs are left in the queue. */
export function sendTestMessage(
  { pool, clock }: TestServer,
  message: WithOptionalContent<Broadcast> | WithOptionalContent<PersonalMessage>,
): Promise<void> {
  return runInTransaction(pool, client =>
    sendMessage(
      client,
      { type: 'announcement', texts: TEST_MESSAGE_TEXTS, ...message },
      clock.getNow(),
    ),
  );
}

/** Runs the queued jobs first. */
export async function listPushTitles(server: TestServer, user: TestUser): Promise<string[]> {
  await server.runQueuedJobs();
  return server.listPushes(user.id).map(push => push.title);
}
