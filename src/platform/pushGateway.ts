import type { PushNotification } from '@riwaq/core';

export interface ReceivedPush extends PushNotification {
  /** True when the user tapped the system notification, and false when it arrived in the open app. */
  wasOpened: boolean;
}

/** The device's half of push. Each method returns the function that removes its handler. */
export interface PushGateway {
  /** Calls `onToken` with this device's token, and again whenever the provider rotates it. */
  register(onToken: (token: string) => void): () => void;
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
