import { executeStatement, type Database } from '../database/queries';
import type { ServerContext } from '../serverContext';

/** Lower values run first. */
const JOB_PRIORITIES = { interactive: -10, normal: 0, bulk: 10 };

/** A job that throws is retried with exponential backoff, so `run` must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  priority?: keyof typeof JOB_PRIORITIES;
  /** A cron expression in UTC, for a job that runs periodically with no payload. */
  schedule?: string;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

/** Pass the transaction's client, so that the job exists exactly when its cause commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executeStatement(database, 'SELECT graphile_worker.add_job($1, $2, priority => $3)', [
    job.name,
    JSON.stringify(payload),
    JOB_PRIORITIES[job.priority ?? 'normal'],
  ]);
}

/** Runs `job` after `delayMinutes`. Further calls while it waits add no second run. */
export async function enqueueThrottledJob(
  database: Database,
  job: Job,
  delayMinutes: number,
): Promise<void> {
  // graphile-worker compares run_at with the database's clock.
  await executeStatement(
    database,
    `SELECT graphile_worker.add_job($1, run_at => now() + make_interval(mins => $2),
                                    job_key => $1, job_key_mode => 'preserve_run_at')`,
    [job.name, delayMinutes],
  );
}
