import type { PoolClient } from 'pg';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendMessage } from '../messages/sendMessage';
import { listAdminIds } from '../team/memberQueries';

export interface SchoolAdminMessage extends Omit<PersonalMessage, 'userIds'> {
  organizationId: string;
}

export async function sendSchoolAdminMessage(
  client: PoolClient,
  message: SchoolAdminMessage,
  now: Date,
): Promise<void> {
  const userIds = await listAdminIds(client, message.organizationId);
  await sendMessage(client, { ...message, userIds }, now);
}
