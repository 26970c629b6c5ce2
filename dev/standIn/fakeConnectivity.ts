import { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../src/platform/connectivity';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
  /** Makes `adapter` fail like a device with no network while disconnected. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
    wrapAdapter: adapter => config =>
      isConnected
        ? adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  };
}
