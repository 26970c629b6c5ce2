import type { Language, MessageChannel, NotificationPreference } from '@riwaq/core';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../../database/queries';
import type { Subscription } from './unsubscribeLinks';

export interface SubscriptionStatus {
  organizationName: string;
  language: Language;
  isSubscribed: boolean;
}

/** One for each organization that the user follows or belongs to. */
export function listNotificationPreferences(
  database: Database,
  userId: string,
): Promise<NotificationPreference[]> {
  return queryRows(
    database,
    `SELECT id AS "organizationId", name AS "organizationName", type AS "organizationType",
            ARRAY(
              SELECT channel FROM notification_preferences
              WHERE user_id = $1 AND organization_id = organizations.id AND NOT is_enabled
              ORDER BY channel
            ) AS "mutedChannels"
     FROM organizations
     WHERE id IN (
       SELECT organization_id FROM follows WHERE user_id = $1
       UNION
       SELECT organization_id FROM memberships WHERE user_id = $1
     )
     ORDER BY name`,
    [userId],
  );
}

export async function upsertNotificationPreference(
  database: Database,
  { userId, organizationId }: Subscription,
  channel: MessageChannel,
  isEnabled: boolean,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO notification_preferences (user_id, organization_id, channel, is_enabled)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, organization_id, channel) DO UPDATE SET is_enabled = $4`,
    [userId, organizationId, channel, isEnabled],
  );
}

export function findSubscriptionStatus(
  database: Database,
  { userId, organizationId }: Subscription,
): Promise<SubscriptionStatus | undefined> {
  return queryOptionalRow(
    database,
    `SELECT organizations.name AS "organizationName", users.language,
            (SELECT is_enabled FROM notification_preferences
             WHERE user_id = $1 AND organization_id = $2 AND channel = 'email'
            ) IS NOT FALSE AS "isSubscribed"
     FROM users, organizations
     WHERE users.id = $1 AND organizations.id = $2`,
    [userId, organizationId],
  );
}
