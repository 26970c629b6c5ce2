import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createMember,
  createOrganization,
  type ColumnValues,
} from '../../../../dev/testing/server/builders';
import { createFollower, sendTestMessage } from '../../../../dev/testing/server/messageBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { insertMembership } from '../organizations/membershipQueries';

const server = setUpTestServer();

const NOTICE = {
  audience: 'followers',
  subject: 'Car park closed',
  body: 'Use Mill Road.',
  channels: ['email', 'push'],
};

async function createFollowedMosque(columns?: ColumnValues) {
  const { id: organizationId } = await createOrganization(server, columns);
  const noticesPath = `/organizations/${organizationId}/notices`;
  return {
    organizationId,
    noticesPath,
    noticePath: `${noticesPath}/${randomUUID()}`,
    admin: await createMember(server, organizationId, 'mosque_admin'),
    follower: await createFollower(server, organizationId),
  };
}

describe('sending a notice', () => {
  it('sends a replayed request once', async () => {
    const { admin, follower, noticePath } = await createFollowedMosque();

    await admin.put(noticePath, NOTICE).expect(204);
    await admin.put(noticePath, NOTICE).expect(204);
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)).toMatchObject([
      { senderName: 'Masjid an-Noor', subject: 'Car park closed' },
    ]);
  });

  it('reaches a follower who unfollows before the fan-out', async () => {
    const { admin, follower, noticePath, noticesPath, organizationId } =
      await createFollowedMosque();

    await admin.put(noticePath, NOTICE);
    await follower.delete(`/me/follows/${organizationId}`);
    await server.runQueuedJobs();

    expect((await admin.get(noticesPath)).body.items).toMatchObject([
      { recipientCount: 1, emailedCount: 1 },
    ]);
  });

  it('escapes the body in the HTML email', async () => {
    const { admin, follower, noticePath } = await createFollowedMosque();

    await admin.put(noticePath, { ...NOTICE, body: '<b>Closed</b>' });
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)[0]?.html).toContain('&lt;b&gt;Closed&lt;/b&gt;');
  });

  it('refuses a teacher', async () => {
    const { noticePath, organizationId } = await createFollowedMosque();
    const teacher = await createMember(server, organizationId, 'teacher');

    await teacher.put(noticePath, NOTICE).expect(403);
  });

  it('refuses while the listing is pending', async () => {
    const { admin, noticePath } = await createFollowedMosque({ listing_status: 'pending' });

    const { body } = await admin.put(noticePath, NOTICE);

    expect(body.error.code).toBe('NOTICE_REQUIRES_LISTING');
  });

  it('refuses an audience with no member', async () => {
    const { admin, noticePath } = await createFollowedMosque();

    const { body } = await admin.put(noticePath, { ...NOTICE, audience: `class:${randomUUID()}` });

    expect(body.error.code).toBe('AUDIENCE_EMPTY');
  });

  it('counts each member of an audience once', async () => {
    const school = await createOrganization(server, { type: 'school' });
    const admin = await createMember(server, school.id, 'school_admin');
    await insertMembership(server.pool, school.id, admin.id, 'teacher');
    await createMember(server, school.id, 'teacher');

    const { body } = await admin.get(`/organizations/${school.id}/notice-options`);

    expect(body.audiences).toMatchObject([
      { audience: 'school_all', recipientCount: 2 },
      { audience: 'followers', recipientCount: 0 },
      { audience: 'role:school_admin', recipientCount: 1 },
      { audience: 'role:teacher', recipientCount: 2 },
    ]);
  });
});

describe('the sent list', () => {
  it('counts recipients, emails, pushes and reads', async () => {
    const { admin, follower, noticePath, noticesPath, organizationId } =
      await createFollowedMosque();
    await createFollower(server, organizationId);
    await createFollower(server, organizationId, { is_email_verified: false });
    await follower.put('/me/push-token', { token: randomUUID() });

    await admin.put(noticePath, NOTICE);
    await server.runQueuedJobs();
    await follower.put('/me/inbox/read', { sentUntil: server.clock.getNow() });

    expect((await admin.get(noticesPath)).body.items).toMatchObject([
      { recipientCount: 3, emailedCount: 2, pendingEmailCount: 0, pushedCount: 1, readCount: 1 },
    ]);
  });

  it('omits personal messages', async () => {
    const { admin, follower, noticesPath, organizationId } = await createFollowedMosque();

    await sendTestMessage(server, { organizationId, userIds: [follower.id] });

    expect((await admin.get(noticesPath)).body.items).toEqual([]);
  });
});

describe('withdrawing a notice', () => {
  it('removes it from inboxes', async () => {
    const { admin, follower, noticePath } = await createFollowedMosque();
    await admin.put(noticePath, NOTICE);
    await server.runQueuedJobs();

    await admin.delete(noticePath);

    expect((await follower.get('/me/messages')).body.items).toEqual([]);
  });

  it("leaves another organization's notice", async () => {
    const sender = await createFollowedMosque();
    const other = await createFollowedMosque();
    const messageId = randomUUID();
    await sender.admin.put(`${sender.noticesPath}/${messageId}`, NOTICE);

    await other.admin.delete(`${other.noticesPath}/${messageId}`);

    expect((await sender.admin.get(sender.noticesPath)).body.items).toHaveLength(1);
  });
});

describe('unsubscribing', () => {
  async function receiveBroadcast() {
    const { follower, organizationId } = await createFollowedMosque();
    await sendTestMessage(server, { organizationId, audience: 'followers' });
    await server.runQueuedJobs();
    const headers = server.listEmails(follower.email)[0]?.headers ?? {};
    const unsubscribePath = new URL(String(headers['List-Unsubscribe']).slice(1, -1)).pathname;
    return { follower, organizationId, headers, unsubscribePath };
  }

  function postOneClick(path: string) {
    return supertest(server.httpServer).post(path).send('List-Unsubscribe=One-Click');
  }

  it('is offered as one click in the headers of a broadcast', async () => {
    const { headers } = await receiveBroadcast();

    expect(headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');
  });

  it('asks for confirmation on GET and changes nothing', async () => {
    const { follower, unsubscribePath } = await receiveBroadcast();

    const page = await supertest(server.httpServer).get(unsubscribePath);

    expect(page.text).toContain('Stop emails from Masjid an-Noor?');
    expect((await follower.get('/me/notification-preferences')).body.items).toMatchObject([
      { mutedChannels: [] },
    ]);
  });

  it("stops the emails of the organization's later broadcasts", async () => {
    const { follower, organizationId, unsubscribePath } = await receiveBroadcast();

    await postOneClick(unsubscribePath).expect(200);
    await sendTestMessage(server, { organizationId, audience: 'followers' });
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)).toHaveLength(1);
  });

  it('does not stop personal emails', async () => {
    const { follower, organizationId, unsubscribePath } = await receiveBroadcast();

    await postOneClick(unsubscribePath);
    await sendTestMessage(server, { organizationId, userIds: [follower.id] });
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)).toHaveLength(2);
  });

  it('responds 404 to a truncated link', async () => {
    const { unsubscribePath } = await receiveBroadcast();

    await postOneClick(unsubscribePath.slice(0, -1)).expect(404);
  });

  it('turns off push and keeps email', async () => {
    const { follower, organizationId } = await createFollowedMosque();

    await follower.put(`/me/notification-preferences/${organizationId}/push`, { isEnabled: false });
    await sendTestMessage(server, { organizationId, audience: 'followers' });
    await server.runQueuedJobs();

    expect(server.listPushes(follower.id)).toEqual([]);
    expect(server.listEmails(follower.email)).toHaveLength(1);
  });
});
