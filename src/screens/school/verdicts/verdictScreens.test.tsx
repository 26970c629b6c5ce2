import { VERDICT_PATHS, type Verdict } from '@riwaq/core';
import { screen } from '@testing-library/react-native';
import { SEED_SCHOOL_ID } from '../../../../dev/seed/seedIds';
import { buildStudent } from '../../../../dev/standIn/schoolFixtures';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

const STUDENT = buildStudent('Tariq Aziz');
const VERDICT: Verdict = {
  studentId: STUDENT.id,
  studentName: STUDENT.name,
  graduationYear: 2026,
  text: 'A second home.',
  submittedAt: '2027-01-05T10:00:00Z',
  status: 'pending',
  decisionNote: '',
};
const VERDICT_PAGE = { items: [VERDICT], nextCursor: null };

async function openQueue() {
  const app = createSchoolTestApp('school_admin');
  app.server.addRoute('GET', VERDICT_PATHS.verdicts, () => VERDICT_PAGE);
  app.server.addRoute('PUT', VERDICT_PATHS.decision, () => undefined);
  await app.openPath(`${SCHOOL_PORTAL_PATH}/verdicts`);
  return app.server;
}

async function openOwnVerdict(verdict, status = 'alumni') {
  const app = createSchoolTestApp('student', {
    linkedStudents: [{ ...STUDENT, status, role: 'student' }],
  });
  app.server.addRoute('GET', VERDICT_PATHS.verdict, () => ({ verdict }));
  app.server.addRoute('PUT', VERDICT_PATHS.verdict, () => undefined);
  await app.openPath(`${SCHOOL_PORTAL_PATH}/my-verdict`);
  return app.server;
}

it('approves the text that the queue shows', async () => {
  const server = await openQueue();

  await pressControl('Approve');

  expect(await waitForRequestBody(server, 'PUT', VERDICT_PATHS.decision)).toEqual({
    status: 'approved',
    text: 'A second home.',
    note: '',
  });
});

it('declines with a reason', async () => {
  const server = await openQueue();

  await pressControl('Decline');
  await fillField('Reason (optional)', 'Too short.');
  await pressControl('Decline and tell the author');

  expect(await waitForRequestBody(server, 'PUT', VERDICT_PATHS.decision)).toMatchObject({
    status: 'rejected',
    note: 'Too short.',
  });
});

it('sends the verdict of a former student', async () => {
  const server = await openOwnVerdict(null);

  await pressControl('Write your verdict');
  await fillField('What would you tell a family thinking of joining?', 'A second home.');
  await pressControl('Send for approval');

  expect(await waitForRequestBody(server, 'PUT', VERDICT_PATHS.verdict)).toEqual({
    text: 'A second home.',
  });
});

it('tells an active student to wait until graduation', async () => {
  await openOwnVerdict(null, 'active');

  expect(await screen.findByText(/once you have graduated/)).toBeOnTheScreen();
});

it('warns that an edit unpublishes an approved verdict', async () => {
  await openOwnVerdict({ ...VERDICT, status: 'approved' });

  await pressControl('Edit');

  expect(await screen.findByText(/takes your verdict off the public page/)).toBeOnTheScreen();
});

it('lists the approved verdicts to a guest', async () => {
  const app = createTestApp({ isGuest: true });
  app.server.addRoute('GET', VERDICT_PATHS.approvedVerdicts, () => VERDICT_PAGE);

  await app.openPath(`/schools/${SEED_SCHOOL_ID}/verdicts`);

  expect(await screen.findByText('A second home.')).toBeOnTheScreen();
});
