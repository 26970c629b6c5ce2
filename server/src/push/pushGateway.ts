import type { PushData } from '@riwaq/core';

/** The sending half of push. The app's PushGateway registers devices and receives. */
export interface PushGateway {
  /**
   * Sends to each token from `listPushTokens(userId)`, and resolves to the number of devices that
   * the provider accepted.
   */
  send(userId: string, title: string, body: string, data: PushData): Promise<number>;
}
