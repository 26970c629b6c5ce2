import { API_BASE_PATH } from '@riwaq/core';
import { Router } from 'express';
import { runOnce } from 'graphile-worker';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Pool } from 'pg';
import supertest, { type Test } from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createApp } from '../../../server/src/createApp';
import { closePool } from '../../../server/src/database/pool';
import type { Email, Mailer } from '../../../server/src/email/mailer';
import { createHttpServer } from '../../../server/src/http/httpServer';
import { createWorkerOptions } from '../../../server/src/jobs/worker';
import { createDevContext, type DevContext } from '../../server/createDevContext';
import { createTemporaryDatabase, dropDatabase } from '../../server/databaseAdministration';
import type { RecordedPush } from '../../server/fakePushGateway';
import { LOOPBACK_ADDRESS } from '../../server/findFreePort';
import { createFakeClock, TEST_START_TIME, type FakeClock } from '../../standIn/fakeClock';

/** Paths are relative to /api. */
export interface TestClient {
  get(path: string, query?: object): Test;
  post(path: string, body?: object): Test;
  put(path: string, body?: object): Test;
  delete(path: string, body?: object): Test;
}

export interface TestServer {
  httpServer: Server;
  databaseUrl: string;
  context: DevContext;
  pool: Pool;
  /** Returns to TEST_START_TIME before each test. */
  clock: FakeClock;
  guest: TestClient;
  runQueuedJobs(): Promise<void>;
  listEmails(recipient: string): Email[];
  listPushes(userId: string): RecordedPush[];
}

export function createTestClient(httpServer: Server, accessToken?: string): TestClient {
  const agent = supertest
    .agent(httpServer)
    .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {});
  return {
    get: (path, query = {}) => agent.get(API_BASE_PATH + path).query(query),
    post: (path, body) => agent.post(API_BASE_PATH + path).send(body),
    put: (path, body) => agent.put(API_BASE_PATH + path).send(body),
    delete: (path, body) => agent.delete(API_BASE_PATH + path).send(body),
  };
}

async function startTestServer(): Promise<TestServer> {
  const emails: Email[] = [];
  const mailer: Mailer = {
    async sendEmail(email) {
      emails.push(email);
      return 'sent';
    },
    close: () => undefined,
  };
  const clock = createFakeClock();
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const context = createDevContext(databaseUrl, { clock, mailer, publicUrl: 'https://riwaq.test' });
  const httpServer = createHttpServer(createApp(context, Router())).listen(0, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');

  return {
    httpServer,
    databaseUrl,
    context,
    clock,
    pool: context.pool,
    guest: createTestClient(httpServer),
    runQueuedJobs: () => runOnce(createWorkerOptions(context)),
    listEmails: recipient => emails.filter(email => email.to === recipient),
    listPushes: context.pushGateway.listPushes,
  };
}

/** Gives the test file a real server on its own empty database. Use the result inside tests. */
export function setUpTestServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    server.httpServer.close();
    await closePool(server.pool);
    await dropDatabase(server.databaseUrl);
  });
  return server;
}
