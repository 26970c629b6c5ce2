import { Router } from 'express';
import { runner } from 'node-pg-migrate';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databaseAdministration';
import { createTestClient, setUpTestServer } from '../../../dev/testing/server/testServer';
import { createApp } from '../createApp';
import { migrateDatabase } from '../database/migrateDatabase';
import { createPool } from '../database/pool';
import { deliverEmailsJob } from '../features/messages/messageJobs';

const MIGRATIONS_DIRECTORY = 'server/migrations';
const RELEASED_MIGRATION_COUNT = 26;
const FIXTURE_PATH = 'dev/testing/server/release-0.1.0.fixture.sql';
const FIXTURE_TIME = '2027-01-08T13:00:00Z';
/** These hold nothing that a user entered, so a migration may rewrite them. */
const DERIVED_TABLE_NAMES = ['schema_migrations', 'register_counts', 'assignment_totals'];

const toFixtureId = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const MOSQUE_PATH = `/organizations/${toFixtureId(1)}`;
const SCHOOL_PATH = `/organizations/${toFixtureId(2)}`;
const STUDENT_PATH = `${SCHOOL_PATH}/students/${toFixtureId(27)}`;

const server = setUpTestServer();
let databaseUrl;
let context;
let app;
let releasedMigrations;
let releasedRowsByTable;

async function readRowsByTable() {
  const { rows: tables } = await context.pool.query(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [DERIVED_TABLE_NAMES],
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await context.pool.query(`SELECT * FROM ${name}`)).rows;
  }
  return rowsByTable;
}

async function signIn(userName) {
  const credentials = { email: `${userName}@example.org`, password: 'released-password' };
  const { body } = await createTestClient(app).post('/auth/login', credentials).expect(200);
  return createTestClient(app, body.accessToken);
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  context = { ...server.context, pool: createPool(databaseUrl, server.context.logger) };
  app = createApp(context, Router());
  releasedMigrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: RELEASED_MIGRATION_COUNT,
    migrationsTable: 'schema_migrations',
    log: () => undefined,
  });
  await context.pool.query(await readFile(FIXTURE_PATH, 'utf8'));
  releasedRowsByTable = await readRowsByTable();

  await migrateDatabase(context.pool, context.logger);
});

beforeEach(() => server.clock.setTime(FIXTURE_TIME));

afterAll(async () => {
  await context.pool.end();
  await dropDatabase(databaseUrl);
});

it('has not changed a released migration', async () => {
  const texts = await Promise.all(releasedMigrations.map(({ path }) => readFile(path, 'utf8')));

  expect(hash('md5', texts.join('').replaceAll('\r', ''))).toBe('f2e414fd299e9e48a4a63d1ca4d54848');
});

describe('a database of release 0.1.0, once migrated,', () => {
  it('keeps every value of every row', async () => {
    const rowsByTable = await readRowsByTable();

    for (const [tableName, rows] of Object.entries(releasedRowsByTable)) {
      expect(rowsByTable[tableName], tableName).toEqual(
        expect.arrayContaining(rows.map(row => expect.objectContaining(row))),
      );
    }
  });

  it('keeps a device signed in', async () => {
    await createTestClient(app)
      .post('/auth/refresh', { refreshToken: 'released-refresh-token' })
      .expect(200);
  });

  it('delivers the email that was waiting', async () => {
    await deliverEmailsJob.run(context);

    expect(server.listEmails('parent@example.org')).toMatchObject([{ subject: 'Car park closed' }]);
  });

  it.each([
    ['account', '/me', { homeMosqueId: toFixtureId(1), memberships: [{ role: 'parent' }] }],
    ['subscription', '/me/premium', { subscription: { planId: 'premium_yearly' } }],
    ['inbox', '/me/inbox/status', { unreadCount: 1, latestMessageId: toFixtureId(42) }],
    ['bookmarks', '/me/events/bookmarks', [{ title: 'Family evening' }]],
    ['carpool', '/carpool/listings', { items: [{ origin: 'Bow', remainingSeatCount: 2 }] }],
    ['ideas', '/ideas', { items: [{ text: 'A widget', voteCount: 1, hasVoted: true }] }],
    ['mosque', MOSQUE_PATH, { staff: [{ title: 'Imam' }], gallery: [{ caption: 'The hall' }] }],
    [
      'prayer times',
      `${MOSQUE_PATH}/prayer-timetable?startDate=2027-01-09&endDate=2027-01-09`,
      {
        enteredDays: [{ fajr: { adhan: '06:20', iqamah: '06:45' } }],
        iqamahRules: [{ time: '13:00' }, { offsetMinutes: 10 }],
        jumuahSchedules: [{ times: ['12:45'] }],
      },
    ],
    ['application', '/me/applications', [{ studentName: 'Aisha Mansour', status: 'accepted' }]],
    [
      'attendance',
      `${STUDENT_PATH}/attendance?startDate=2027-01-07&endDate=2027-01-07`,
      { records: [{ status: 'absent' }] },
    ],
    [
      'lessons',
      `${STUDENT_PATH}/assignments`,
      { items: [{ result: { mistakeCount: 4, score: 8 } }] },
    ],
    [
      'marks',
      `${STUDENT_PATH}/marks`,
      { exams: [{ marks: [{ subjectName: 'Tajwid', score: 42.5 }] }] },
    ],
    ['recognitions', `${STUDENT_PATH}/recognitions`, [{ title: 'Student of the month' }]],
    [
      'charges',
      `${STUDENT_PATH}/charges`,
      [{ paidAmount: 1000, balance: 2000 }, { status: 'waived' }],
    ],
    ['loans', `${STUDENT_PATH}/loans`, [{ title: 'Forty Hadith', dueDate: '2027-01-22' }]],
    ['interviews', `${STUDENT_PATH}/interview-agenda`, { interviews: [{ startTime: '10:00' }] }],
  ])('serves a parent the %s', async (_description, path, expectedBody) => {
    const parent = await signIn('parent');

    expect((await parent.get(path)).body).toMatchObject(expectedBody);
  });

  it.each([
    ['classes', `${SCHOOL_PATH}/school`, { sections: [{ className: 'Hifz 1', studentCount: 1 }] }],
    [
      'student',
      STUDENT_PATH,
      { dateOfBirth: '2016-03-14', guardians: [{ phone: '07700 900123' }] },
    ],
    ['timetable', `${SCHOOL_PATH}/terms/${toFixtureId(16)}/schedule`, { slots: [{ weekday: 4 }] }],
    ['cover', `${SCHOOL_PATH}/delegations`, [{ absentTeacherName: 'Idris Bello', note: 'Umrah' }]],
    ['payments', `${SCHOOL_PATH}/payments`, { items: [{ receiptNumber: 1, amount: 1000 }] }],
    ['verdicts', `${SCHOOL_PATH}/approved-verdicts`, { items: [{ text: 'تعلمت الكثير هنا.' }] }],
    [
      'dashboard',
      `${SCHOOL_PATH}/dashboard?period=general`,
      {
        attendance: { counts: { present: 1, absent: 1 } },
        assignments: { total: { score: 8, maxMarks: 10 } },
        exams: [{ total: { score: 42.5, maxMarks: 50 } }],
        fees: { collectedAmount: 1000, dueAmount: 5000 },
      },
    ],
    ['last import', `${MOSQUE_PATH}/prayer-timetable/imports`, { latestImport: { dayCount: 1 } }],
  ])('serves an admin the %s', async (_description, path, expectedBody) => {
    const admin = await signIn('admin');

    expect((await admin.get(path)).body).toMatchObject(expectedBody);
  });
});
