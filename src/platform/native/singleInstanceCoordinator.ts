import { Mutex } from 'async-mutex';
import type { InstanceCoordinator } from '../instanceCoordinator';

/** A phone runs one instance, so locks are in memory and a broadcast has no receiver. */
export function createSingleInstanceCoordinator(): InstanceCoordinator {
  const mutexesByName: Record<string, Mutex> = {};
  return {
    runExclusive(lockName, runTask) {
      mutexesByName[lockName] ??= new Mutex();
      return mutexesByName[lockName].runExclusive(runTask);
    },
    broadcast: () => undefined,
    subscribe: () => () => undefined,
  };
}
