import { VERDICT_PATHS } from '@riwaq/core';
import { createSchool } from '../../../../dev/testing/server/schoolBuilders';
import {
  ALL_ACTORS,
  testSchoolPermissions,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const TEXT = 'My teachers never gave up on me.';

const server = setUpTestServer();
let school;

function getVerdictPath({ path, studentId } = school) {
  return `${path}/students/${studentId}/verdict`;
}

async function recordDeparture({ admin, path, studentId }, status) {
  await admin.put(`${path}/student-departure`, { studentIds: [studentId], status }).expect(204);
}

async function createPendingVerdict(testSchool) {
  await recordDeparture(testSchool, 'alumni');
  await testSchool.student.put(getVerdictPath(testSchool), { text: TEXT }).expect(204);
}

function decideVerdict(status, note = '') {
  return school.admin.put(`${getVerdictPath()}/decision`, { status, text: TEXT, note });
}

async function listPublicVerdicts() {
  return (await server.guest.get(`${school.path}/approved-verdicts`)).body.items;
}

async function getOwnVerdict() {
  return (await school.student.get(getVerdictPath())).body.verdict;
}

beforeEach(async () => {
  school = await createSchool(server);
});

it('refuses a verdict from an active student', async () => {
  const { body } = await school.student.put(getVerdictPath(), { text: TEXT });

  expect(body.error.code).toBe('ALUMNI_ONLY');
});

it('refuses a verdict from a withdrawn student', async () => {
  await recordDeparture(school, 'withdrawn');

  const { body } = await school.student.put(getVerdictPath(), { text: TEXT });

  expect(body.error.code).toBe('ALUMNI_ONLY');
});

describe('a submitted verdict', () => {
  beforeEach(() => createPendingVerdict(school));

  it('waits in the queue of the admin', async () => {
    const { body } = await school.admin.get(`${school.path}/verdicts`);

    expect(body.items).toMatchObject([{ text: TEXT, status: 'pending' }]);
  });

  it('notifies the admin once, however often it is edited while pending', async () => {
    await school.student.put(getVerdictPath(), { text: 'A second home.' });
    await server.runQueuedJobs();

    expect(server.listPushes(school.admin.id)).toMatchObject([{ title: 'A verdict to review' }]);
  });

  it('notifies the admin again when it is edited after a decision', async () => {
    await decideVerdict('rejected');
    await school.student.put(getVerdictPath(), { text: 'A second home.' });
    await server.runQueuedJobs();

    expect(server.listPushes(school.admin.id)).toHaveLength(2);
  });

  it('is not public while it is pending', async () => {
    expect(await listPublicVerdicts()).toEqual([]);
  });

  it('is public once it is approved', async () => {
    await decideVerdict('approved');

    expect(await listPublicVerdicts()).toEqual([
      {
        studentId: school.studentId,
        studentName: 'Aisha Mansour',
        graduationYear: 2027,
        text: TEXT,
        submittedAt: '2027-01-07T13:09:00.000Z',
      },
    ]);
  });

  it('leaves the public page when its approval is reversed', async () => {
    await decideVerdict('approved');
    await decideVerdict('rejected');

    expect(await listPublicVerdicts()).toEqual([]);
  });

  it('returns to pending after an edit', async () => {
    await decideVerdict('approved');
    await school.student.put(getVerdictPath(), { text: 'A second home.' });

    expect(await getOwnVerdict()).toMatchObject({ text: 'A second home.', status: 'pending' });
  });

  it('stays approved when the submission is replayed', async () => {
    await decideVerdict('approved');
    await school.student.put(getVerdictPath(), { text: TEXT });

    expect((await getOwnVerdict()).status).toBe('approved');
  });

  it('cannot be approved after an edit that the admin has not read', async () => {
    await school.student.put(getVerdictPath(), { text: 'A second home.' });

    expect((await decideVerdict('approved')).body.error.code).toBe('VERDICT_EDITED');
  });

  it.each([
    ['approved', 'Your verdict is published'],
    ['rejected', 'Your verdict was not published'],
  ])('sends one message when it is %s twice', async (status, title) => {
    await decideVerdict(status);
    await decideVerdict(status);
    await server.runQueuedJobs();

    expect(server.listPushes(school.student.id)).toMatchObject([{ title }]);
  });

  it('shows its author the reason for a rejection', async () => {
    await decideVerdict('rejected', 'Please leave out names.');

    expect((await getOwnVerdict()).decisionNote).toBe('Please leave out names.');
  });

  it('can be deleted by its author', async () => {
    await school.student.delete(getVerdictPath());

    expect(await getOwnVerdict()).toBeNull();
  });
});

describe('permissions', () => {
  async function createRequest(testSchool) {
    await createPendingVerdict(testSchool);
    return { body: { text: TEXT, status: 'approved', note: '' } };
  }

  testSchoolPermissions(server, [
    { method: 'get', path: VERDICT_PATHS.approvedVerdicts, allowed: ALL_ACTORS },
    { method: 'get', path: VERDICT_PATHS.verdicts, allowed: ['admin'] },
    { method: 'get', path: VERDICT_PATHS.verdict, allowed: ['student'] },
    { method: 'put', path: VERDICT_PATHS.verdict, allowed: ['student'], createRequest },
    { method: 'delete', path: VERDICT_PATHS.verdict, allowed: ['student'] },
    { method: 'put', path: VERDICT_PATHS.decision, allowed: ['admin'], createRequest },
  ]);
});
