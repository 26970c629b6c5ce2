import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { SERVER_FEATURES } from '../features';
import type { ServerContext } from '../serverContext';
import { createWorkerLogger } from './createWorkerLogger';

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

/** Runs queued jobs and enqueues the periodic ones. Several workers can share a database. */
export function startWorker(context: ServerContext): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
