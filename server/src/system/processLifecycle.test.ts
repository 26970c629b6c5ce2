import { createOrganization, createUser } from '../../../dev/testing/server/builders';
import {
  runWithLockedTable,
  waitForBlockedStatement,
} from '../../../dev/testing/server/databaseFaults';
import { createFollower, sendTestMessage } from '../../../dev/testing/server/messageBuilders';
import {
  createServerSettings,
  spawnServer,
  startServerProcess,
  waitUntil,
} from '../../../dev/testing/server/serverProcess';
import { createSmtpCatcher } from '../../../dev/testing/server/smtpCatcher';
import { setUpTestServer } from '../../../dev/testing/server/testServer';
import { createPool } from '../database/pool';
import { deliverEmailsJob } from '../features/messages/messageJobs';
import { toHttpError } from '../http/errorHandler';
import { recordHeartbeats, unlockAbandonedJobs } from '../jobs/jobHeartbeats';

const server = setUpTestServer();

async function startProcessWithCatcher() {
  const catcher = await createSmtpCatcher();
  await catcher.start();
  const serverProcess = await startServerProcess(server.databaseUrl, catcher.smtpUrl);
  onTestFinished(async () => {
    await serverProcess.killProcess();
    await catcher.stop();
  });
  return { serverProcess, catcher };
}

function isConnectionRefused(url) {
  return fetch(url).then(
    () => false,
    error => error.cause.code === 'ECONNREFUSED',
  );
}

it('refuses to start without its secrets, and names them', async () => {
  const child = spawnServer({
    DATABASE_URL: undefined,
    TOKEN_SECRET: undefined,
    SMTP_URL: undefined,
  });

  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toMatch(/DATABASE_URL \(not set\).*TOKEN_SECRET \(not set\).*SMTP_URL/);
});

it('refuses to start on a database that holds the dev seed', async () => {
  await server.pool.query(`INSERT INTO production_blockers VALUES ('it holds test logins')`);
  onTestFinished(() => server.pool.query('DELETE FROM production_blockers'));

  const child = spawnServer(
    createServerSettings(server.databaseUrl, (await createSmtpCatcher()).smtpUrl),
  );

  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toContain('cannot be used in production: it holds test logins');
});

it('finishes a keep-alive request in flight and exits after a repeated SIGTERM', async () => {
  const { serverProcess } = await startProcessWithCatcher();
  let response;

  await runWithLockedTable(server.pool, 'rate_limits', async () => {
    response = fetch(`${serverProcess.apiUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: 'unknown@example.org', password: 'wrong-password' }),
    });
    await waitForBlockedStatement(server.pool, 'rate_limits');
    serverProcess.sendSignal('SIGTERM');
    await waitUntil(() => isConnectionRefused(`${serverProcess.apiUrl}/health`));
    serverProcess.sendSignal('SIGTERM');
  });

  expect(await response).toMatchObject({ status: 401 });
  expect(await serverProcess.exitCode).toBe(0);
});

it('emails every follower, and repeats one batch of 25, after SIGKILL in mid-broadcast', async () => {
  const { serverProcess, catcher } = await startProcessWithCatcher();
  const { id: organizationId } = await createOrganization(server);
  const followers = await Promise.all(
    Array.from({ length: 60 }, () => createFollower(server, organizationId)),
  );
  const listAllEmails = ({ email }) => [
    ...catcher.emails.filter(({ to }) => to === email),
    ...server.listEmails(email),
  ];
  catcher.onEmail = async () => {
    if (catcher.emails.length === 50) {
      await serverProcess.killProcess();
    }
  };

  await sendTestMessage(server, { organizationId, audience: 'followers' });
  await serverProcess.exitCode;
  // Another worker's scheduled job, which gets the channel's lock once PostgreSQL releases it.
  await waitUntil(async () => {
    await deliverEmailsJob.run(server.context);
    return followers.every(follower => listAllEmails(follower).length > 0);
  });

  expect(followers.flatMap(listAllEmails)).toHaveLength(85);
});

it.each(['statement_timeout', 'query_timeout'])('reports an exceeded %s as a 503', async name => {
  const pool = createPool(server.databaseUrl, server.context.logger, { [name]: 50 });
  onTestFinished(() => pool.end());

  await runWithLockedTable(server.pool, 'users', async () => {
    expect(await pool.query('SELECT FROM users').catch(toHttpError)).toMatchObject({ status: 503 });
  });
});

describe('an account email whose job was locked 2 minutes ago', () => {
  async function createLockedJob() {
    const { email } = await createUser(server);
    await server.guest.post('/auth/forgot-password', { email }).expect(204);
    const { rows } = await server.pool.query(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = $1, locked_at = now() - interval '2 minutes'
       WHERE payload ->> 'email' = $1
       RETURNING id`,
      [email],
    );
    return { email, jobId: rows[0].id };
  }

  it('is sent by another worker if the job has no heartbeat', async () => {
    const { email } = await createLockedJob();

    await unlockAbandonedJobs(server.pool);
    await server.runQueuedJobs();

    expect(server.listEmails(email)).toHaveLength(1);
  });

  it('is left to its worker if the job has a heartbeat', async () => {
    const { email, jobId } = await createLockedJob();
    await recordHeartbeats(server.pool, [jobId]);

    await unlockAbandonedJobs(server.pool);
    await server.runQueuedJobs();

    expect(server.listEmails(email)).toEqual([]);
  });
});
