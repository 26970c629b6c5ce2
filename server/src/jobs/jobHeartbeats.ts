// graphile-worker keeps the job of a killed worker locked for 4 hours. Heartbeats cut that to about
// a minute. These statements use now() because `locked_at` comes from the database's clock.
import { executeStatement, type Database } from '../database/queries';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT = '1 minute';

export async function recordHeartbeats(database: Database, jobIds: string[]): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO job_heartbeats (job_id, recorded_at) SELECT unnest($1::bigint[]), now()
     ON CONFLICT (job_id) DO UPDATE SET recorded_at = excluded.recorded_at`,
    [jobIds],
  );
}

/** Returns to the queue the jobs of each worker that holds a job without a recent heartbeat. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM job_heartbeats WHERE recorded_at < now() - $1::interval',
    [HEARTBEAT_TIMEOUT],
  );
  await executeStatement(
    database,
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval AND id NOT IN (SELECT job_id FROM job_heartbeats)
     HAVING count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}
