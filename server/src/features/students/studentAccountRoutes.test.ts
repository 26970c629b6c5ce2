import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import {
  createSchool,
  createSchoolRow,
  createStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school;
let user;

beforeEach(async () => {
  school = await createSchool(server);
  user = await createUser(server, { name: 'Karim Mansour' });
});

function putGuardian(studentId, guardianId = randomUUID()) {
  return school.admin.put(`${school.path}/students/${studentId}/guardians/${guardianId}`, {
    name: 'Karim Mansour',
    relation: 'father',
    phone: '07700 900400',
    email: user.email,
  });
}

function createInvitationCode(studentIds) {
  return school.admin.put(`${school.path}/student-invitations/${randomUUID()}`, {
    role: 'parent',
    email: null,
    studentIds,
  });
}

async function inviteGuardians() {
  return (await school.admin.post(`${school.path}/guardian-invitations`)).body.guardianCount;
}

async function readEmailedCode() {
  await server.runQueuedJobs();
  return /code=(\w+)/.exec(server.listEmails(user.email)[0].text)[1];
}

function unlinkParent(studentId, parent = user) {
  return school.admin
    .delete(`${school.path}/students/${studentId}/accounts/${parent.id}/parent`)
    .expect(204);
}

async function linkByCode(studentIds) {
  const { id, code } = (await createInvitationCode(studentIds)).body;
  await user.put(`/invitations/${code}/redemption`);
  await school.admin.put(`${school.path}/team/invitations/${id}/confirmation`).expect(204);
}

function getLinkedStudents(client = user) {
  return client.get(`${school.path}/linked-students`);
}

it('gives no access to an account that only matches a guardian’s name and email', async () => {
  await putGuardian(school.studentId);

  expect((await getLinkedStudents()).status).toBe(403);
});

it('links both children of a guardian through one emailed invitation', async () => {
  const guardianId = randomUUID();
  await putGuardian(school.studentId, guardianId);
  await putGuardian(await createStudent(server, school, { name: 'Yusuf Mansour' }), guardianId);
  await inviteGuardians();
  const code = await readEmailedCode();

  await user.put(`/invitations/${code}/redemption`);

  expect((await getLinkedStudents()).body).toMatchObject([
    { name: 'Aisha Mansour' },
    { name: 'Yusuf Mansour' },
  ]);
});

it('does not invite a guardian twice', async () => {
  await putGuardian(school.studentId);

  expect([await inviteGuardians(), await inviteGuardians()]).toEqual([1, 0]);
});

it('gives the holder of a code no access before an admin confirms them', async () => {
  const { code } = (await createInvitationCode([school.studentId])).body;

  await user.put(`/invitations/${code}/redemption`).expect(200);

  expect((await getLinkedStudents()).status).toBe(403);
});

it('links the holder of a code once an admin confirms them', async () => {
  await linkByCode([school.studentId]);

  expect((await getLinkedStudents()).body).toMatchObject([
    { name: 'Aisha Mansour', role: 'parent' },
  ]);
});

it('refuses an invitation for a student of another school', async () => {
  const { studentId } = await createSchool(server);

  expect((await createInvitationCode([studentId])).status).toBe(404);
});

it('ends a parent’s access when their last link is removed', async () => {
  await unlinkParent(school.studentId, school.parent);

  expect((await getLinkedStudents(school.parent)).status).toBe(403);
});

it('suggests an existing guardian with their children', async () => {
  await putGuardian(school.studentId);

  const { body } = await school.admin.get(`${school.path}/guardians`, { query: 'kari' });

  expect(body).toMatchObject([{ name: 'Karim Mansour', children: [{ name: 'Aisha Mansour' }] }]);
});

describe('a guardian whose access was removed', () => {
  it('is not invited again after joining with a code', async () => {
    await putGuardian(school.studentId);
    await linkByCode([school.studentId]);

    await unlinkParent(school.studentId);

    expect(await inviteGuardians()).toBe(0);
  });

  it('is not invited again after joining with an application', async () => {
    await putGuardian(school.studentId);
    await createSchoolRow(server, school, 'applications', {
      program_id: school.programId,
      applicant_id: user.id,
      student_id: school.studentId,
      student_name: 'Aisha Mansour',
      date_of_birth: '2016-03-14',
      status: 'accepted',
      submitted_at: server.clock.getNow(),
    });

    expect(await inviteGuardians()).toBe(0);
  });

  it('cannot return through an unused invitation', async () => {
    await putGuardian(school.studentId);
    await inviteGuardians();
    const unusedCode = await readEmailedCode();
    await linkByCode([school.studentId]);

    await unlinkParent(school.studentId);

    await user.put(`/invitations/${unusedCode}/redemption`).expect(409);
  });

  it('keeps an invitation for another child', async () => {
    await putGuardian(await createStudent(server, school));
    await inviteGuardians();
    const siblingCode = await readEmailedCode();
    await linkByCode([school.studentId]);

    await unlinkParent(school.studentId);

    await user.put(`/invitations/${siblingCode}/redemption`).expect(200);
  });
});

it('does not invite a guardian whose invitation was revoked', async () => {
  await putGuardian(school.studentId);
  await inviteGuardians();
  const { body } = await school.admin.get(`${school.path}/team/invitations`);

  await school.admin.delete(`${school.path}/team/invitations/${body.items[0].id}`);

  expect(await inviteGuardians()).toBe(0);
});
