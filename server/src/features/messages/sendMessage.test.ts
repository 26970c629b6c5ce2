import { describe, expect, it } from 'vitest';
import {
  createMember,
  createOrganization,
  createUser,
} from '../../../../dev/testing/server/builders';
import {
  createFollower,
  sendTestMessage,
  TEST_MESSAGE_TEXTS,
} from '../../../../dev/testing/server/messageBuilders';
import {
  createLinkedUser,
  createSchool,
  createStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { runInTransaction } from '../../database/queries';
import { insertMembership } from '../organizations/membershipQueries';
import type { PersonalMessage } from './outgoingMessage';
import { sendMessage, sendPersonalMessages } from './sendMessage';

const server = setUpTestServer();

function buildFeeMessage(userId: string): PersonalMessage {
  return { organizationId: null, userIds: [userId], type: 'fee', texts: TEST_MESSAGE_TEXTS };
}

describe('a personal message', () => {
  it('is emailed to each recipient in their language', async () => {
    const englishUser = await createUser(server);
    const arabicUser = await createUser(server, { language: 'ar' });

    await sendTestMessage(server, {
      organizationId: null,
      userIds: [englishUser.id, arabicUser.id],
    });
    await server.runQueuedJobs();

    expect(server.listEmails(englishUser.email)).toMatchObject([{ subject: 'Car park closed' }]);
    expect(server.listEmails(arabicUser.email)).toMatchObject([{ subject: 'الموقف مغلق' }]);
  });

  it('is pushed with pushTexts in place of texts', async () => {
    const user = await createUser(server);
    const pushText = { subject: 'Attendance', body: 'Open Riwaq to read it.' };

    await sendTestMessage(server, {
      organizationId: null,
      userIds: [user.id],
      pushTexts: { en: pushText, ar: pushText },
      linkPath: '/events',
    });
    await server.runQueuedJobs();

    expect(server.listPushes(user.id)).toMatchObject([
      { title: 'Attendance', body: 'Open Riwaq to read it.', data: { linkPath: '/events' } },
    ]);
  });

  it('is sent once per deduplicationKey', async () => {
    const user = await createUser(server);
    const message = { organizationId: null, userIds: [user.id], deduplicationKey: 'fee:1' };

    await Promise.all([sendTestMessage(server, message), sendTestMessage(server, message)]);
    await server.runQueuedJobs();

    expect(server.listEmails(user.email)).toHaveLength(1);
  });

  it('uses only the given channels', async () => {
    const user = await createUser(server);

    await sendTestMessage(server, { organizationId: null, userIds: [user.id], channels: ['push'] });
    await server.runQueuedJobs();

    expect(server.listEmails(user.email)).toEqual([]);
    expect(server.listPushes(user.id)).toHaveLength(1);
  });

  it("is not sent when the caller's transaction rolls back", async () => {
    const user = await createUser(server);

    const transaction = runInTransaction(server.pool, async client => {
      await sendMessage(client, buildFeeMessage(user.id), server.clock.getNow());
      throw new Error('Rolled back');
    });
    await expect(transaction).rejects.toThrow('Rolled back');
    await server.runQueuedJobs();

    expect(server.listEmails(user.email)).toEqual([]);
  });

  it('is sent in bulk by sendPersonalMessages', async () => {
    const user = await createUser(server);
    const messages = Array.from({ length: 300 }, () => buildFeeMessage(user.id));

    await runInTransaction(server.pool, client =>
      sendPersonalMessages(client, messages, server.clock.getNow()),
    );
    await server.runQueuedJobs();

    expect(server.listEmails(user.email)).toHaveLength(300);
  });
});

describe('a broadcast', () => {
  it('reaches only those who followed when it was sent', async () => {
    const mosque = await createOrganization(server);
    const earlierFollower = await createFollower(server, mosque.id);

    await sendTestMessage(server, { organizationId: mosque.id, audience: 'followers' });
    server.clock.setTime('2030-01-01T00:00Z');
    const laterFollower = await createFollower(server, mosque.id);
    await server.runQueuedJobs();

    expect(server.listEmails(earlierFollower.email)).toHaveLength(1);
    expect(server.listEmails(laterFollower.email)).toEqual([]);
  });

  it('reaches a member with two roles once', async () => {
    const school = await createOrganization(server, { type: 'school' });
    const teacher = await createMember(server, school.id, 'teacher');
    await insertMembership(server.pool, school.id, teacher.id, 'parent');

    await sendTestMessage(server, { organizationId: school.id, audience: 'school_all' });
    await server.runQueuedJobs();

    expect(server.listEmails(teacher.email)).toHaveLength(1);
  });

  it('reaches only the members with the role of its audience', async () => {
    const school = await createOrganization(server, { type: 'school' });
    const teacher = await createMember(server, school.id, 'teacher');
    const parent = await createMember(server, school.id, 'parent');

    await sendTestMessage(server, { organizationId: school.id, audience: 'role:parent' });
    await server.runQueuedJobs();

    expect(server.listEmails(parent.email)).toHaveLength(1);
    expect(server.listEmails(teacher.email)).toEqual([]);
  });

  it("reaches a class's students, parents and teachers", async () => {
    const { organizationId, classId, student, parent, classTeacher, subjectTeacher } =
      await createSchool(server);

    await sendTestMessage(server, { organizationId, audience: `class:${classId}` });
    await server.runQueuedJobs();

    const members = [student, parent, classTeacher, subjectTeacher];
    expect(members.map(member => server.listEmails(member.email).length)).toEqual([1, 1, 1, 1]);
  });

  it('does not reach the parent of a student who has left the class', async () => {
    const school = await createSchool(server);
    const { organizationId, classId } = school;
    const studentId = await createStudent(server, school, {
      status: 'withdrawn',
      leftOn: '2026-12-01',
    });
    const parent = await createLinkedUser(server, school, 'parent', [studentId]);

    await sendTestMessage(server, { organizationId, audience: `class:${classId}` });
    await server.runQueuedJobs();

    expect(server.listEmails(parent.email)).toEqual([]);
  });

  it.each(['school_all', 'role:parent'])(
    'to %s does not reach a family that has left',
    async audience => {
      const school = await createSchool(server);
      const studentId = await createStudent(server, school, {
        status: 'alumni',
        leftOn: '2026-12-01',
      });
      const parent = await createLinkedUser(server, school, 'parent', [studentId]);

      await sendTestMessage(server, { organizationId: school.organizationId, audience });
      await server.runQueuedJobs();

      expect(server.listEmails(parent.email)).toEqual([]);
    },
  );

  it.each(['pending', 'unlisted'])('is not sent while the listing is %s', async listingStatus => {
    const mosque = await createOrganization(server, { listing_status: listingStatus });
    const follower = await createFollower(server, mosque.id);

    await sendTestMessage(server, { organizationId: mosque.id, audience: 'followers' });
    await server.runQueuedJobs();

    expect(server.listEmails(follower.email)).toEqual([]);
  });
});
