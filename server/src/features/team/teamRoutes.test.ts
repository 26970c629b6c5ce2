import { randomUUID } from 'node:crypto';
import {
  createMember,
  createOrganization,
  createUser,
} from '../../../../dev/testing/server/builders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

async function createSchool(columns = {}) {
  const { id } = await createOrganization(server, {
    type: 'school',
    name: 'Noor Academy',
    ...columns,
  });
  const admin = await createMember(server, id, 'school_admin');
  return { id, admin, teamPath: `/organizations/${id}/team` };
}

function putInvitation({ admin, teamPath }, input = {}, id = randomUUID()) {
  return admin.put(`${teamPath}/invitations/${id}`, { role: 'teacher', email: null, ...input });
}

async function sendEmailedCode(school, email, role = 'teacher') {
  await putInvitation(school, { email, role });
  await server.runQueuedJobs();
  return /code=(\w+)/.exec(server.listEmails(email)[0].text)[1];
}

function redeemCode(user, code) {
  return user.put(`/invitations/${code}/redemption`);
}

async function createRedeemedInvitation(school) {
  const user = await createUser(server);
  const { body: invitation } = await putInvitation(school);
  await redeemCode(user, invitation.code);
  return { ...invitation, user, path: `${school.teamPath}/invitations/${invitation.id}` };
}

async function listInvitationIds({ admin, teamPath }) {
  return (await admin.get(`${teamPath}/invitations`)).body.items.map(({ id }) => id);
}

async function listRoles(user) {
  return (await user.get('/me')).body.memberships.map(membership => membership.role);
}

describe('an emailed invitation', () => {
  it('grants the role to its recipient', async () => {
    const user = await createUser(server);

    await redeemCode(user, await sendEmailedCode(await createSchool(), user.email));

    expect(await listRoles(user)).toEqual(['teacher']);
  });

  it('verifies the address of its recipient', async () => {
    const user = await createUser(server, { is_email_verified: false });

    await redeemCode(user, await sendEmailedCode(await createSchool(), user.email));

    expect((await user.get('/me')).body.isEmailVerified).toBe(true);
  });

  it('is refused for another address', async () => {
    const code = await sendEmailedCode(await createSchool(), 'recipient@example.org');

    const { body } = await redeemCode(await createUser(server), code);

    expect(body.error.code).toBe('INVITATION_EMAIL_MISMATCH');
  });

  it('hides its code from the admin', async () => {
    const { body } = await putInvitation(await createSchool(), { email: 'hidden@example.org' });

    expect(body.code).toBeNull();
  });

  it('is sent once when the request is repeated', async () => {
    const school = await createSchool();
    const id = randomUUID();

    await putInvitation(school, { email: 'once@example.org' }, id);
    await putInvitation(school, { email: 'once@example.org' }, id);
    await server.runQueuedJobs();

    expect(server.listEmails('once@example.org')).toHaveLength(1);
  });

  it('replaces an earlier one to the same address and role', async () => {
    const school = await createSchool();
    await putInvitation(school, { email: 'twice@example.org' });

    const { body: replacement } = await putInvitation(school, { email: 'twice@example.org' });

    expect(await listInvitationIds(school)).toEqual([replacement.id]);
  });

  it('outlasts a repeated request for the invitation that it replaced', async () => {
    const school = await createSchool();
    const { body: original } = await putInvitation(school, { email: 'twice@example.org' });
    const { body: replacement } = await putInvitation(school, { email: 'twice@example.org' });

    await putInvitation(school, { email: 'twice@example.org' }, original.id);

    expect(await listInvitationIds(school)).toEqual([replacement.id]);
  });

  it('is revoked when its recipient loses the role that another invitation gave', async () => {
    const school = await createSchool();
    const { user: teacher, path } = await createRedeemedInvitation(school);
    const unusedCode = await sendEmailedCode(school, teacher.email);
    await school.admin.put(`${path}/confirmation`).expect(204);

    await school.admin.delete(`${school.teamPath}/members/${teacher.id}/teacher`);

    expect((await redeemCode(teacher, unusedCode)).body.error?.code).toBe('INVITATION_REVOKED');
  });

  it('does not restore a role that was removed', async () => {
    const school = await createSchool();
    const user = await createUser(server);
    const code = await sendEmailedCode(school, user.email);
    await redeemCode(user, code);
    await school.admin.delete(`${school.teamPath}/members/${user.id}/teacher`);

    await redeemCode(user, code);

    expect(await listRoles(user)).toEqual([]);
  });
});

describe('a shareable code', () => {
  it('grants nothing before an admin confirms', async () => {
    const { user } = await createRedeemedInvitation(await createSchool());

    expect(await listRoles(user)).toEqual([]);
  });

  it('emails the inviter when it is redeemed', async () => {
    const school = await createSchool();

    await createRedeemedInvitation(school);
    await server.runQueuedJobs();

    expect(server.listEmails(school.admin.email)).toMatchObject([
      { subject: 'Someone is waiting to join Noor Academy' },
    ]);
  });

  it('is listed before open invitations once redeemed', async () => {
    const school = await createSchool();
    await createRedeemedInvitation(school);
    server.clock.advanceMinutes(1);
    await putInvitation(school);

    const { body } = await school.admin.get(`${school.teamPath}/invitations`);

    expect(body.items.map(item => item.status)).toEqual(['redeemed', 'open']);
  });

  it('grants the role once an admin confirms', async () => {
    const school = await createSchool();
    const { user, path } = await createRedeemedInvitation(school);

    await school.admin.put(`${path}/confirmation`);

    expect(await listRoles(user)).toEqual(['teacher']);
  });

  it('cannot be confirmed by another organization', async () => {
    const { id } = await createRedeemedInvitation(await createSchool());
    const { admin, teamPath } = await createSchool();

    const { status } = await admin.put(`${teamPath}/invitations/${id}/confirmation`);

    expect(status).toBe(404);
  });

  it('is redeemed by only one of two simultaneous users', async () => {
    const { body: invitation } = await putInvitation(await createSchool());
    const users = [await createUser(server), await createUser(server)];

    const responses = await Promise.all(users.map(user => redeemCode(user, invitation.code)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('needs a verified email', async () => {
    const { body: invitation } = await putInvitation(await createSchool());
    const user = await createUser(server, { is_email_verified: false });

    const { body } = await redeemCode(user, invitation.code);

    expect(body.error.code).toBe('EMAIL_NOT_VERIFIED');
  });

  it('expires after 14 days', async () => {
    const { body: invitation } = await putInvitation(await createSchool());
    server.clock.setTime('2027-01-21T13:09:00Z');

    const { body } = await redeemCode(await createUser(server), invitation.code);

    expect(body.error.code).toBe('INVITATION_EXPIRED');
  });

  it('is refused once revoked', async () => {
    const school = await createSchool();
    const { body: invitation } = await putInvitation(school);
    await school.admin.delete(`${school.teamPath}/invitations/${invitation.id}`);

    const { body } = await redeemCode(await createUser(server), invitation.code);

    expect(body.error.code).toBe('INVITATION_REVOKED');
  });
});

describe('creating an invitation', () => {
  it('is refused for the sixth of a pending organization', async () => {
    const school = await createSchool({ listing_status: 'pending' });

    const responses = await Promise.all(Array.from({ length: 6 }, () => putInvitation(school)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409]);
  });

  it('is refused for a role that the organization type lacks', async () => {
    const { status } = await putInvitation(await createSchool(), { role: 'mosque_admin' });

    expect(status).toBe(400);
  });

  it('is refused for an address that has the role', async () => {
    const school = await createSchool();

    const { body } = await putInvitation(school, {
      email: school.admin.email,
      role: 'school_admin',
    });

    expect(body.error.details.issues).toMatchObject([
      { path: 'email', messageKey: 'alreadyMember' },
    ]);
  });

  it('is forbidden for a teacher', async () => {
    const { id, teamPath } = await createSchool();
    const teacher = await createMember(server, id, 'teacher');

    const { status } = await putInvitation({ admin: teacher, teamPath });

    expect(status).toBe(403);
  });
});

describe('members', () => {
  it('are searched without regard to accents', async () => {
    const { id, admin, teamPath } = await createSchool();
    await createMember(server, id, 'parent', { name: 'Ömer Demir' });

    const { body } = await admin.get(`${teamPath}/members`, { query: 'omer' });

    expect(body.items).toMatchObject([{ name: 'Ömer Demir', role: 'parent' }]);
  });

  it('lose access with the next request after removal', async () => {
    const { id, admin, teamPath } = await createSchool();
    const otherAdmin = await createMember(server, id, 'school_admin');

    await admin.delete(`${teamPath}/members/${otherAdmin.id}/school_admin`);

    expect((await otherAdmin.get(`${teamPath}/members`)).status).toBe(403);
  });

  it('can leave their own role', async () => {
    const { id, teamPath } = await createSchool();
    const teacher = await createMember(server, id, 'teacher');

    await teacher.delete(`${teamPath}/members/${teacher.id}/teacher`);

    expect(await listRoles(teacher)).toEqual([]);
  });

  it('cannot remove others without an admin role', async () => {
    const { id, admin, teamPath } = await createSchool();
    const teacher = await createMember(server, id, 'teacher');

    const { status } = await teacher.delete(`${teamPath}/members/${admin.id}/school_admin`);

    expect(status).toBe(403);
  });
});

describe('an admin', () => {
  it('cannot leave as the last one', async () => {
    const { admin, teamPath } = await createSchool();

    const { body } = await admin.delete(`${teamPath}/members/${admin.id}/school_admin`);

    expect(body.error.code).toBe('LAST_ADMIN_CANNOT_LEAVE');
  });

  it('remains when the last two leave simultaneously', async () => {
    const { id, admin, teamPath } = await createSchool();
    const admins = [admin, await createMember(server, id, 'school_admin')];

    const responses = await Promise.all(
      admins.map(user => user.delete(`${teamPath}/members/${user.id}/school_admin`)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('cannot return after removal through their own invitation', async () => {
    const school = await createSchool();
    const secondAccount = await createUser(server);
    const code = await sendEmailedCode(school, secondAccount.email, 'school_admin');
    const otherAdmin = await createMember(server, school.id, 'school_admin');
    await otherAdmin.delete(`${school.teamPath}/members/${school.admin.id}/school_admin`);

    const { body } = await redeemCode(secondAccount, code);

    expect(body.error.code).toBe('INVITATION_REVOKED');
  });
});
