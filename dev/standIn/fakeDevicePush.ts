import type { PushGateway, ReceivedPush } from '../../src/platform/pushGateway';

export interface FakeDevicePush extends PushGateway {
  firePush(push: ReceivedPush): void;
}

export function createFakeDevicePush(token: string): FakeDevicePush {
  const handlers = new Set<(push: ReceivedPush) => void>();
  return {
    register(onToken) {
      onToken(token);
      return () => undefined;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    firePush: push => handlers.forEach(handler => handler(push)),
  };
}
