import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { SERVER_FEATURES } from '../features';
import type { ServerContext } from '../serverContext';
import { createWorkerLogger } from './createWorkerLogger';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeats, unlockAbandonedJobs } from './jobHeartbeats';

const WORKER_CONCURRENCY = 5;

export const JOBS = SERVER_FEATURES.flatMap(feature => feature.jobs ?? []);

export function createWorkerOptions(context: ServerContext): RunnerOptions {
  // enqueueJob checked each payload against the type of its job.
  const taskEntries = JOBS.map((job): [string, Task] => [
    job.name,
    payload => job.run(context, payload as never),
  ]);
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(taskEntries),
  };
}

/** Runs until the worker that emits `events` stops. */
function startHeartbeats({ pool, logger }: ServerContext, events: WorkerEvents): void {
  const runningJobIds = new Set<string>();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));

  const timer = setInterval(async () => {
    try {
      await recordHeartbeats(pool, [...runningJobIds]);
      await unlockAbandonedJobs(pool);
    } catch (error) {
      logger.warn({ error }, 'Job heartbeat failed');
    }
  }, HEARTBEAT_INTERVAL_MS);
  events.on('pool:gracefulShutdown:complete', () => clearInterval(timer));
  timer.unref();
}

/** Runs queued jobs and enqueues the periodic ones. Several workers can share a database. */
export function startWorker(context: ServerContext): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const events = new EventEmitter() as WorkerEvents;
  startHeartbeats(context, events);
  return run({
    ...createWorkerOptions(context),
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
