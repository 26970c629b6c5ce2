import { describe, expect, it } from 'vitest';
import {
  createOrganization,
  createUser,
  type TestUser,
} from '../../../../dev/testing/server/builders';
import { sendTestMessage } from '../../../../dev/testing/server/messageBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import type { PersonalMessage } from './outgoingMessage';

const server = setUpTestServer();

/** Returns the message's id, and leaves the clock a minute later. */
async function sendToInbox(
  user: TestUser,
  subject: string,
  overrides: Partial<PersonalMessage> = {},
): Promise<string> {
  const texts = { en: { subject, body: 'Use Mill Road.' }, ar: { subject: 'إعلان', body: 'نص' } };
  await sendTestMessage(server, { organizationId: null, userIds: [user.id], texts, ...overrides });
  server.clock.advanceMinutes(1);
  return (await user.get('/me/inbox/status')).body.latestMessageId;
}

async function listSubjects(user: TestUser, query?: object): Promise<string[]> {
  const { body } = await user.get('/me/messages', query).expect(200);
  return body.items.map((message: { subject: string }) => message.subject);
}

describe('the inbox', () => {
  it('refuses a guest', async () => {
    await server.guest.get('/me/messages').expect(401);
  });

  it('holds the recent messages with their bodies, the unread count and the senders', async () => {
    const mosque = await createOrganization(server);
    const user = await createUser(server);
    const id = await sendToInbox(user, 'Car park', {
      organizationId: mosque.id,
      linkPath: '/events',
    });

    const { body } = await user.get('/me/inbox');

    expect(body).toEqual({
      recentMessages: [
        {
          id,
          type: 'announcement',
          senderId: mosque.id,
          senderName: 'Masjid an-Noor',
          subject: 'Car park',
          body: 'Use Mill Road.',
          linkPath: '/events',
          sentAt: '2027-01-07T13:09:00.000Z',
          isRead: false,
        },
      ],
      unreadCount: 1,
      senders: [{ id: mosque.id, name: 'Masjid an-Noor' }],
    });
  });

  it('serializes the cached first page like a filtered page', async () => {
    const user = await createUser(server);
    const messageId = await sendToInbox(user, 'Read');
    await sendToInbox(user, 'Unread');
    await user.get('/me/messages');
    await user.put(`/me/messages/${messageId}/read`);

    const firstPage = await user.get('/me/messages');
    const filteredPage = await user.get('/me/messages', { type: 'announcement' });

    expect(firstPage.body).toEqual(filteredPage.body);
  });

  it("is in the reader's language", async () => {
    const user = await createUser(server, { language: 'ar' });
    await sendToInbox(user, 'Notice');

    expect(await listSubjects(user)).toEqual(['إعلان']);
  });

  it('pages from the newest message to the oldest', async () => {
    const user = await createUser(server);
    for (let index = 1; index <= 32; index += 1) {
      await sendToInbox(user, `Notice ${index}`);
    }

    const { body } = await user.get('/me/messages');

    expect(await listSubjects(user, { cursor: body.nextCursor })).toEqual(['Notice 2', 'Notice 1']);
  });

  it("responds 404 for another user's message", async () => {
    const messageId = await sendToInbox(await createUser(server), 'Private');
    const otherUser = await createUser(server);

    await otherUser.get(`/me/messages/${messageId}`).expect(404);
  });
});

describe('inbox filters', () => {
  it('filters by sender', async () => {
    const mosque = await createOrganization(server);
    const user = await createUser(server);
    await sendToInbox(user, 'From the mosque', { organizationId: mosque.id });
    await sendToInbox(user, 'From nobody');

    expect(await listSubjects(user, { senderId: mosque.id })).toEqual(['From the mosque']);
  });

  it('filters by type', async () => {
    const user = await createUser(server);
    await sendToInbox(user, 'Fee overdue', { type: 'fee' });
    await sendToInbox(user, 'Notice');

    expect(await listSubjects(user, { type: 'fee' })).toEqual(['Fee overdue']);
  });

  it('includes sentFrom and excludes sentBefore', async () => {
    const user = await createUser(server);
    await sendToInbox(user, '13:09');
    await sendToInbox(user, '13:10');
    await sendToInbox(user, '13:11');

    const range = { sentFrom: '2027-01-07T13:10:00Z', sentBefore: '2027-01-07T13:11:00Z' };

    expect(await listSubjects(user, range)).toEqual(['13:10']);
  });

  it('searches subject and body, ignoring case and apostrophes', async () => {
    const user = await createUser(server);
    await sendToInbox(user, 'Closed this Jumu’ah');
    await sendToInbox(user, 'Food bank');

    expect(await listSubjects(user, { search: 'MILL jumuah' })).toEqual(['Closed this Jumu’ah']);
  });

  it('rejects an unknown type', async () => {
    const user = await createUser(server);

    await user.get('/me/messages', { type: 'unknown' }).expect(400);
  });
});

describe('read marks', () => {
  it('removes a read message from the unread filter', async () => {
    const user = await createUser(server);
    const messageId = await sendToInbox(user, 'Read');
    await sendToInbox(user, 'Unread');

    await user.put(`/me/messages/${messageId}/read`);

    expect(await listSubjects(user, { isUnread: true })).toEqual(['Unread']);
  });

  it('marks a message as unread again', async () => {
    const user = await createUser(server);
    const messageId = await sendToInbox(user, 'Notice');
    await user.put(`/me/messages/${messageId}/read`);

    await user.delete(`/me/messages/${messageId}/read`);

    expect((await user.get(`/me/messages/${messageId}`)).body.isRead).toBe(false);
  });

  it('marks all as read up to sentUntil only', async () => {
    const user = await createUser(server);
    await sendToInbox(user, 'Earlier');
    await sendToInbox(user, 'Later');

    await user.put('/me/inbox/read', { sentUntil: '2027-01-07T13:09:00Z' });

    expect(await listSubjects(user, { isUnread: true })).toEqual(['Later']);
  });
});
