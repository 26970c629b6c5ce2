import { Router } from 'express';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { migrateAndSeed } from '../../../dev/seed/seedDatabase';
import { SEED_MOSQUE_ID, SEED_SCHOOL_ID } from '../../../dev/seed/seedIds';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databaseAdministration';
import { setUpTestServer } from '../../../dev/testing/server/testServer';
import { createApp } from '../createApp';
import { migrateDatabase } from '../database/migrateDatabase';
import { createPool } from '../database/pool';

const runCommand = promisify(execFile);

const server = setUpTestServer();
let restoredUrl;
let restoredPool;
let restoredApp;
let accessToken;

/** Uses the options that docs/hosting.md gives. */
async function copyThroughDump(sourceUrl: string, targetUrl: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'riwaq-'));
  const dumpPath = path.join(directory, 'riwaq.dump');
  try {
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
    await runCommand('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

beforeAll(async () => {
  restoredUrl = await createTemporaryDatabase();
  restoredPool = createPool(restoredUrl, server.context.logger);
  restoredApp = createApp({ ...server.context, pool: restoredPool }, Router());
  await migrateAndSeed(server.databaseUrl, server.clock.getNow());
  const credentials = { email: TEST_LOGINS.schoolAdmin.email, password: TEST_PASSWORD };
  ({ accessToken } = (await server.guest.post('/auth/login', credentials)).body);
  await copyThroughDump(server.databaseUrl, restoredUrl);
});

afterAll(async () => {
  await restoredPool.end();
  await dropDatabase(restoredUrl);
});

async function getBody(app, apiPath) {
  const response = await supertest(app)
    .get(`/api${apiPath}`)
    .auth(accessToken, { type: 'bearer' })
    .expect(200);
  return response.body;
}

async function calculateTableChecksums(pool) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const checksums = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT md5(string_agg(stored_row::text, '' ORDER BY stored_row::text)) FROM ${name} AS stored_row`,
    );
    checksums[name] = rows[0].md5;
  }
  return checksums;
}

describe('a restored database', () => {
  it('has the same rows in every table, generated columns included', async () => {
    expect(await calculateTableChecksums(restoredPool)).toEqual(
      await calculateTableChecksums(server.pool),
    );
  });

  it.each([
    ['mosque', `/organizations/${SEED_MOSQUE_ID}`],
    ['finder results', '/organizations?latitude=51.52&longitude=-0.06&radiusKm=50&query=noor'],
    ['students', `/organizations/${SEED_SCHOOL_ID}/students`],
  ])('serves the same %s', async (_description, apiPath) => {
    expect(await getBody(restoredApp, apiPath)).toEqual(await getBody(server.httpServer, apiPath));
  });

  it('serves the same image', async () => {
    const { rows } = await server.pool.query('SELECT id, full_data FROM images LIMIT 1');

    const image = await getBody(restoredApp, `/images/${rows[0].id}/full`);

    expect(image.equals(rows[0].full_data)).toBe(true);
  });

  it('has no pending migration', async () => {
    expect(await migrateDatabase(restoredPool, server.context.logger)).toEqual([]);
  });
});
