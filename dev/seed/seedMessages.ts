import { MESSAGE_CHANNELS, MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@riwaq/core';
import { AUDIENCE_MEMBERS_SQL } from '../../server/src/features/messages/audienceSql';
import { insertRows } from './insertRows';
import { SEED_MESSAGES, type SeedMessage } from './messageList';
import type { SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { TEST_LOGINS } from './testLogins';

/** Unlike sendMessage, this queues no email or push. */
async function insertMessage({ client, now }: SeedContext, message: SeedMessage): Promise<void> {
  const { organizationId, audience, recipient, author, subject, body } = message;
  const id = createSeedId(`message:${subject}`);
  const sentAt = new Date(now.getTime() - message.hoursAgo * MILLISECONDS_PER_HOUR);
  await insertRows(client, 'messages', [
    {
      id,
      organization_id: organizationId,
      author_id: author && TEST_LOGINS[author].id,
      type: message.type ?? 'announcement',
      audience,
      texts: { en: { subject, body }, ar: message.arabicText ?? { subject, body } },
      link_path: message.linkPath,
      channels: MESSAGE_CHANNELS,
      sent_at: sentAt,
    },
  ]);
  await client.query(
    `INSERT INTO message_receipts (message_id, user_id, sent_at)
     SELECT $3, id, $4 FROM users
     WHERE id = $5 OR id IN (SELECT user_id FROM (${AUDIENCE_MEMBERS_SQL}) AS members WHERE audience = $6)`,
    [organizationId, now, id, sentAt, recipient && TEST_LOGINS[recipient].id, audience],
  );
}

export async function seedMessages(context: SeedContext): Promise<void> {
  const { client, now } = context;
  for (const message of SEED_MESSAGES) {
    await insertMessage(context, message);
  }

  // Test logins have read all but the last day's messages, and other users about two in three.
  await client.query(
    `UPDATE message_receipts SET read_at = sent_at
     WHERE CASE WHEN user_id = ANY ($1) THEN sent_at < $2
                ELSE hashtext(message_id::text || user_id) % 3 <> 0 END`,
    [
      Object.values(TEST_LOGINS).map(login => login.id),
      new Date(now.getTime() - MILLISECONDS_PER_DAY),
    ],
  );
  // The newest message met one bad address.
  await client.query(
    `UPDATE messages
     SET recipient_count = receipt_count, emailed_count = receipt_count - failed_count,
         failed_email_count = failed_count
     FROM (
       SELECT message_id, count(*) AS receipt_count,
              (max(sent_at) = max(max(sent_at)) OVER ())::integer AS failed_count
       FROM message_receipts
       GROUP BY message_id
     ) AS totals
     WHERE id = message_id`,
  );
}
