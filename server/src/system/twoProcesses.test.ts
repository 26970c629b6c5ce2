import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { buildEnteredDay } from '../../../dev/standIn/prayerFixtures';
import { createOrganization, createUser } from '../../../dev/testing/server/builders';
import {
  runWithLockedTable,
  terminateServerConnections,
  waitForBlockedStatement,
} from '../../../dev/testing/server/databaseFaults';
import { createFee, listStudentCharges } from '../../../dev/testing/server/feeBuilders';
import { createAttendanceRecords } from '../../../dev/testing/server/recordBuilders';
import {
  createSchool,
  createSchoolRow,
  createStudent,
} from '../../../dev/testing/server/schoolBuilders';
import {
  startServerProcess,
  waitUntil,
  type ServerProcess,
} from '../../../dev/testing/server/serverProcess';
import { createSmtpCatcher, type SmtpCatcher } from '../../../dev/testing/server/smtpCatcher';
import { setUpTestServer } from '../../../dev/testing/server/testServer';
import { createMosqueWithAdmin } from '../../../dev/testing/server/timetableBuilders';
import { runInTransaction } from '../database/queries';
import { sendAbsenceMessagesJob } from '../features/attendance/absenceJobs';
import { billSchoolJob } from '../features/fees/billingJobs';
import { sendInterviewRemindersJob } from '../features/interviews/sendInterviewRemindersJob';
import { enqueueJob } from '../jobs/jobQueue';

const PROCESS_TIME = '2027-01-20T04:00:00Z';

const server = setUpTestServer();
let catcher: SmtpCatcher;
let processes: ServerProcess[];

beforeAll(async () => {
  catcher = await createSmtpCatcher();
  await catcher.start();
  const startProcess = () => startServerProcess(server.databaseUrl, catcher.smtpUrl, PROCESS_TIME);
  processes = await Promise.all([startProcess(), startProcess()]);
});

afterAll(async () => {
  await Promise.all(processes.map(serverProcess => serverProcess.killProcess()));
  await catcher.stop();
});

/** Consecutive indexes alternate between the processes. */
const createClient = (requestIndex: number) => supertest(processes[requestIndex % 2].apiUrl);
const countEmails = ({ email }) => catcher.emails.filter(({ to }) => to === email).length;

/** Enqueues more copies than one worker can take, and waits until their emails are delivered. */
async function runJobOnBothWorkers(job, payload?) {
  await runInTransaction(server.pool, async client => {
    for (let copyIndex = 0; copyIndex < 10; copyIndex += 1) {
      await enqueueJob(client, job, payload);
    }
  });
  await waitUntil(async () => {
    const { rows } = await server.pool.query(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = $1
       UNION ALL SELECT FROM pending_deliveries`,
      [job.name],
    );
    return rows.length === 0;
  });
}

function billOnBothWorkers({ organizationId }) {
  return runJobOnBothWorkers(billSchoolJob, {
    organizationId,
    organizationName: 'Noor Academy',
    timeZone: 'Europe/London',
  });
}

describe('two workers', () => {
  it('send one absence message', async () => {
    const school = await createSchool(server);
    await createAttendanceRecords(server, school, { '2027-01-19': 'absent' });

    await runJobOnBothWorkers(sendAbsenceMessagesJob, {
      studentIds: [school.studentId],
      date: '2027-01-19',
    });

    expect(countEmails(school.parent)).toBe(1);
  });

  it('send one interview reminder', async () => {
    const school = await createSchool(server);
    await createSchoolRow(server, school, 'interviews', {
      teacher_id: school.classTeacher.id,
      student_id: school.studentId,
      parent_id: school.parent.id,
      status: 'confirmed',
      starts_at: '2027-01-21T04:00Z',
      ends_at: '2027-01-21T04:15Z',
      next_reminder_at: PROCESS_TIME,
    });

    await runJobOnBothWorkers(sendInterviewRemindersJob);

    expect(countEmails(school.parent)).toBe(1);
  });

  it('send one overdue message', async () => {
    const school = await createSchool(server);
    await createFee(school);

    await billOnBothWorkers(school);

    expect(countEmails(school.parent)).toBe(1);
  });

  it('issue each charge once', async () => {
    const school = await createSchool(server);
    await createFee(school);
    const studentId = await createStudent(server, school);

    await billOnBothWorkers(school);

    const charges = await listStudentCharges(school, studentId);
    expect(charges.map(charge => charge.dueDate)).toEqual([
      '2027-01-15',
      '2027-02-15',
      '2027-03-15',
      '2027-04-15',
    ]);
  });
});

describe('two API processes', () => {
  it('allow 10 sign-in attempts between them', async () => {
    const credentials = { email: 'unknown@example.org', password: 'wrong-password' };

    const responses = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        createClient(index).post('/auth/login').send(credentials),
      ),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(6).fill(429),
    ]);
  });

  it('drop a cached prayer time when another process edits it', async () => {
    const mosque = await createMosqueWithAdmin(server);
    async function getUpcomingTime(requestIndex) {
      const { body } = await createClient(requestIndex)
        .get('/organizations')
        .query({ latitude: 51.5, longitude: -0.1, radiusKm: 50, type: 'mosque' });
      return body.items.find(item => item.id === mosque.id).upcomingPrayer.time;
    }
    await Promise.all([0, 1].map(getUpcomingTime));

    const enteredDays = [buildEnteredDay('2027-01-20', { fajr: ['05:10'] })];
    await mosque.admin.put(`${mosque.path}/days`, { enteredDays, calculatedDates: [] });

    expect(await Promise.all([0, 1].map(getUpcomingTime))).toEqual(['05:10', '05:10']);
  });

  it('log no value of a row that the database refuses', async () => {
    await server.pool.query(`ALTER TABLE users ADD CONSTRAINT fault CHECK (name <> 'Sumayya')`);

    await createClient(1)
      .post('/auth/signup')
      .send({ name: 'Sumayya', email: 'sumayya@example.org', password: 'correct-horse' })
      .expect(500);

    await waitUntil(() => processes[1].getOutput().includes('violates check constraint'));
    expect(processes[1].getOutput()).not.toMatch(/sumayya|\$argon2/i);
  });

  it('log no token, password, position or child’s name', async () => {
    const client = createClient(0);
    const password = 'correct-horse-battery';
    const { body: tokens } = await client
      .post('/auth/signup')
      .send({ name: 'Huda', email: 'huda@example.org', language: 'en', password })
      .expect(201);
    const { id } = await createOrganization(server, { type: 'school' });

    await client
      .put(`/organizations/${id}/applications/${randomUUID()}`)
      .auth(tokens.accessToken, { type: 'bearer' })
      .send({ studentName: 'Aisha Mansour' });
    await client.post('/auth/login').type('json').send(`{"password":"${password}`);
    await client
      .get('/organization-count')
      .query({ latitude: 51.52051, longitude: 0, radiusKm: 5 });
    await waitUntil(() => processes[0].getOutput().includes('/organization-count'));

    const secrets = [password, tokens.accessToken, tokens.refreshToken, '51.52051', 'Aisha'];
    expect(secrets.filter(secret => processes[0].getOutput().includes(secret))).toEqual([]);
  });
});

describe('when database connections are cut', () => {
  const getOrganization = (requestIndex, id) =>
    createClient(requestIndex).get(`/organizations/${id}`);

  async function waitForRecovery() {
    for (const requestIndex of [0, 1]) {
      await waitUntil(async () => (await createClient(requestIndex).get('/health')).ok);
    }
  }

  afterEach(waitForRecovery);

  it('answers 100 concurrent requests with a 503 or their data', async () => {
    const { id } = await createOrganization(server);
    let responses;

    await runWithLockedTable(server.pool, 'organizations', async () => {
      responses = Promise.all(
        Array.from({ length: 100 }, (_, index) => getOrganization(index, id)),
      );
      await waitForBlockedStatement(server.pool, 'listing_status');
      await terminateServerConnections(server.pool);
    });

    const outcomes = (await responses).map(
      ({ status, body }) => `${status} ${body.error?.code ?? body.name}`,
    );
    expect(new Set(outcomes)).toEqual(new Set(['503 SERVICE_UNAVAILABLE', '200 Masjid an-Noor']));
  });

  it('keeps running jobs after losing the statement that records a job’s result', async () => {
    const [firstUser, secondUser] = await Promise.all([createUser(server), createUser(server)]);
    let acceptEmail;
    catcher.onEmail = () => new Promise(resolve => (acceptEmail = resolve));
    await server.guest.post('/auth/forgot-password', { email: firstUser.email });
    await waitUntil(() => countEmails(firstUser) === 1);
    catcher.onEmail = undefined;

    await runWithLockedTable(server.pool, 'graphile_worker._private_jobs', async () => {
      acceptEmail();
      await waitForBlockedStatement(server.pool, 'delete from');
      await terminateServerConnections(server.pool);
    });
    await server.guest.post('/auth/forgot-password', { email: secondUser.email });

    await waitUntil(() => countEmails(secondUser) === 1);
    expect(processes.map(child => child.getOutput()).join()).toContain(
      'Background statement failed',
    );
  });
});
