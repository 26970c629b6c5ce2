import { runOnce } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createMember,
  createOrganization,
  createUser,
} from '../../../../dev/testing/server/builders';
import { createFollower, sendTestMessage } from '../../../../dev/testing/server/messageBuilders';
import { createSmtpCatcher } from '../../../../dev/testing/server/smtpCatcher';
import { createTestClient, setUpTestServer } from '../../../../dev/testing/server/testServer';
import { createLogger } from '../../createLogger';
import { createSmtpMailer, type Mailer } from '../../email/mailer';
import { createWorkerOptions } from '../../jobs/worker';
import type { ServerContext } from '../../serverContext';
import { deliverEmailsJob, fanOutBroadcastJob } from './messageJobs';

const server = setUpTestServer();

// Delivery jobs take every pending row, including those that an earlier test left.
beforeEach(async () => {
  await server.pool.query('DELETE FROM messages');
});

async function queueBroadcast(followerCount: number) {
  const { id: organizationId } = await createOrganization(server);
  const admin = await createMember(server, organizationId, 'mosque_admin');
  const followers = await Promise.all(
    Array.from({ length: followerCount }, () => createFollower(server, organizationId)),
  );
  await sendTestMessage(server, { organizationId, audience: 'followers' });
  return {
    addresses: followers.map(follower => follower.email).sort(),
    getSentNotice: async () =>
      (await admin.get(`/organizations/${organizationId}/notices`)).body.items[0],
  };
}

function createMailerSpy(sendEmail: Mailer['sendEmail'] = async () => 'sent') {
  return { sendEmail: vi.fn(sendEmail), close: () => undefined };
}

async function startSmtpServer() {
  const catcher = await createSmtpCatcher();
  const mailer = createSmtpMailer(catcher.smtpUrl, 'notices@riwaq.test', createLogger('error'));
  onTestFinished(() => catcher.stop());
  onTestFinished(() => mailer.close());
  await catcher.start();
  return { catcher, mailer };
}

function runQueuedJobs(overrides: Partial<ServerContext>): Promise<void> {
  return runOnce(createWorkerOptions({ ...server.context, ...overrides }));
}

function runScheduledDelivery(mailer: Mailer): Promise<void> {
  return deliverEmailsJob.run({ ...server.context, mailer });
}

describe('email delivery', () => {
  it('delivers each email once after the SMTP server is stopped and restarted', async () => {
    const { catcher, mailer } = await startSmtpServer();
    const beforeOutage = await queueBroadcast(1);
    await runQueuedJobs({ mailer });

    await catcher.stop();
    const duringOutage = await queueBroadcast(60);
    await runQueuedJobs({ mailer });
    expect(await duringOutage.getSentNotice()).toMatchObject({ pendingEmailCount: 60 });

    await catcher.start();
    server.clock.advanceMinutes(1);
    await runScheduledDelivery(mailer);
    server.clock.advanceMinutes(60);
    await runScheduledDelivery(mailer);

    const expectedAddresses = [...beforeOutage.addresses, ...duringOutage.addresses].sort();
    expect(catcher.emails.map(email => email.to).sort()).toEqual(expectedAddresses);
  });

  it('keeps a subject with a line break inside its header', async () => {
    const { catcher, mailer } = await startSmtpServer();
    const user = await createUser(server);
    const text = { subject: 'Closed\r\nNote: snow', body: 'Stay warm.' };

    await sendTestMessage(server, {
      organizationId: null,
      userIds: [user.id],
      texts: { en: text, ar: text },
    });
    await runQueuedJobs({ mailer });

    expect(catcher.emails).toMatchObject([{ subject: 'Closed Note: snow' }]);
  });

  it('doubles the delay between attempts', async () => {
    await queueBroadcast(1);
    const attemptTimes: string[] = [];
    const mailer = createMailerSpy(async () => {
      attemptTimes.push(server.clock.getNow().toISOString().slice(11, 19));
      throw new Error('421 Try again later');
    });

    await runQueuedJobs({ mailer });
    for (let runIndex = 0; runIndex < 8; runIndex += 1) {
      server.clock.advanceMinutes(0.25);
      await runScheduledDelivery(mailer);
    }

    expect(attemptTimes).toEqual(['13:09:00', '13:09:15', '13:09:45', '13:10:45']);
  });

  it('counts a permanent rejection as failed, and does not retry it', async () => {
    const { getSentNotice } = await queueBroadcast(1);

    await runQueuedJobs({ mailer: createMailerSpy(async () => 'rejected') });

    expect(await getSentNotice()).toMatchObject({
      emailedCount: 0,
      failedEmailCount: 1,
      pendingEmailCount: 0,
    });
  });

  it('delivers to everyone else while one address fails', async () => {
    const { getSentNotice } = await queueBroadcast(60);
    const mailer = createMailerSpy();
    mailer.sendEmail.mockRejectedValueOnce(new Error('452 Mailbox full'));

    await runQueuedJobs({ mailer });

    expect(await getSentNotice()).toMatchObject({ emailedCount: 59, pendingEmailCount: 1 });
  });

  it('sends nothing to an unverified address', async () => {
    const user = await createUser(server, { is_email_verified: false });

    await sendTestMessage(server, { organizationId: null, userIds: [user.id] });
    await server.runQueuedJobs();

    expect(server.listEmails(user.email)).toEqual([]);
  });

  it('sends a password reset before an earlier broadcast', async () => {
    const user = await createUser(server);
    const mailer = createMailerSpy();
    await queueBroadcast(3);

    await server.guest.post('/auth/forgot-password', { email: user.email });
    await runQueuedJobs({ mailer });

    expect(mailer.sendEmail.mock.calls[0]?.[0].to).toBe(user.email);
  });

  it('sends each email once when two workers run together', async () => {
    const user = await createUser(server);
    await sendTestMessage(server, { organizationId: null, userIds: [user.id] });
    const mailer = createMailerSpy();
    mailer.sendEmail.mockImplementationOnce(async () => {
      await runScheduledDelivery(mailer);
      return 'sent';
    });

    await runScheduledDelivery(mailer);

    expect(mailer.sendEmail).toHaveBeenCalledTimes(1);
  });

  it("loses no recipient when a worker's connection dies in mid-broadcast", async () => {
    const { getSentNotice } = await queueBroadcast(60);
    await fanOutBroadcastJob.run(server.context);
    const mailer = createMailerSpy();
    mailer.sendEmail.mockImplementationOnce(async () => {
      await server.pool.query(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle in transaction'`,
      );
      return 'sent';
    });
    await expect(runScheduledDelivery(mailer)).rejects.toThrow();

    await runScheduledDelivery(mailer);

    expect(await getSentNotice()).toMatchObject({ emailedCount: 60, pendingEmailCount: 0 });
  });
});

describe('push delivery', () => {
  async function registerDevice(path: string, email: string, token: string) {
    const credentials = {
      email,
      name: 'Amina Rahman',
      password: 'a long passphrase',
      language: 'en',
    };
    const { body: session } = await server.guest.post(path, credentials);
    await createTestClient(server.httpServer, session.accessToken)
      .put('/me/push-token', { token })
      .expect(204);
    return session;
  }

  async function listPushedTokens(userId: string): Promise<string[]> {
    await sendTestMessage(server, { organizationId: null, userIds: [userId] });
    await server.runQueuedJobs();
    return server.listPushes(userId).flatMap(push => push.tokens);
  }

  it('still sends the email when the push fails', async () => {
    const { getSentNotice } = await queueBroadcast(1);

    await runQueuedJobs({ pushGateway: { send: () => Promise.reject(new Error('Unavailable')) } });

    expect(await getSentNotice()).toMatchObject({ emailedCount: 1, pushedCount: 0 });
  });

  it('reports no push without a provider', async () => {
    const { getSentNotice } = await queueBroadcast(1);

    await runQueuedJobs({ pushGateway: null });

    expect(await getSentNotice()).toMatchObject({ recipientCount: 1, pushedCount: 0 });
  });

  it('reaches each device of a user', async () => {
    const email = `${randomUUID()}@example.org`;
    const { userId } = await registerDevice('/auth/signup', email, 'phone');
    await registerDevice('/auth/login', email, 'tablet');

    expect(await listPushedTokens(userId)).toEqual(['phone', 'tablet']);
  });

  it('unregisters a device at sign-out', async () => {
    const email = `${randomUUID()}@example.org`;
    const { userId, refreshToken } = await registerDevice('/auth/signup', email, 'phone');
    await registerDevice('/auth/login', email, 'tablet');

    await server.guest.post('/auth/logout', { refreshToken });

    expect(await listPushedTokens(userId)).toEqual(['tablet']);
  });

  it('moves a token to the user who last registered it', async () => {
    const firstUser = await registerDevice('/auth/signup', 'first@example.org', 'shared-phone');
    await registerDevice('/auth/signup', 'second@example.org', 'shared-phone');

    expect(await listPushedTokens(firstUser.userId)).toEqual([]);
  });
});
