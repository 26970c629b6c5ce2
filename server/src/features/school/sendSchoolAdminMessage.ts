import type { PoolClient } from 'pg';
import type { PersonalMessage } from '../messages/outgoingMessage';
import { sendMessage } from '../messages/sendMessage';
import { listSchoolAdminIds } from './authorizationQueries';

export interface SchoolAdminMessage extends Omit<PersonalMessage, 'userIds'> {
  organizationId: string;
}

export async function sendSchoolAdminMessage(
  client: PoolClient,
  message: SchoolAdminMessage,
  now: Date,
): Promise<void> {
  const userIds = await listSchoolAdminIds(client, message.organizationId);
  await sendMessage(client, { ...message, userIds }, now);
}
