import type { PushNotification } from '@riwaq/core';
import type { Pool } from 'pg';
import { listPushTokens } from '../../server/src/features/messages/pushTokenQueries';
import type { PushGateway } from '../../server/src/push/pushGateway';

export interface RecordedPush extends PushNotification {
  userId: string;
  /** Empty when the user has no registered device. */
  tokens: string[];
}

export interface FakePushGateway extends PushGateway {
  listPushes(userId: string): RecordedPush[];
}

export function createFakePushGateway(pool: Pool): FakePushGateway {
  const pushes: RecordedPush[] = [];
  return {
    async send(userId, title, body, data) {
      const tokens = await listPushTokens(pool, userId);
      pushes.push({ userId, title, body, data, tokens });
      return tokens.length;
    },
    listPushes: userId => pushes.filter(push => push.userId === userId),
  };
}
