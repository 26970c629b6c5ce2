import type { InstanceCoordinator } from '../instanceCoordinator';

export function createTabCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('riwaq');
  return {
    runExclusive: async (lockName, runTask) => navigator.locks.request(lockName, runTask),
    broadcast: topic => channel.postMessage(topic),
    subscribe(topic, listener) {
      const handleMessage = (event: MessageEvent): void => {
        if (event.data === topic) {
          listener();
        }
      };
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
