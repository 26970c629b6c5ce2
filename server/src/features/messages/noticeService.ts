import type { NoticeInput } from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, ForbiddenError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { hasAudienceMembers } from './noticeQueries';
import type { Broadcast } from './outgoingMessage';
import { sendMessage } from './sendMessage';

/** Sends an admin's notice. Sending the same `messageId` again changes nothing. */
export async function sendNotice(
  { pool, clock }: ServerContext,
  { organizationId, userId, listingStatus }: OrganizationAccess,
  messageId: string,
  { audience, channels, ...text }: NoticeInput,
): Promise<void> {
  const now = clock.getNow();
  if (listingStatus !== 'listed') {
    throw new ForbiddenError('NOTICE_REQUIRES_LISTING');
  }
  // Followers are left to the fan-out job, so that this request never reads them.
  if (
    audience !== 'followers' &&
    !(await hasAudienceMembers(pool, organizationId, audience, now))
  ) {
    throw new ConflictError('AUDIENCE_EMPTY', { audience });
  }
  const broadcast: Broadcast = {
    id: messageId,
    organizationId,
    authorId: userId,
    type: 'announcement',
    audience,
    channels,
    texts: { en: text, ar: text },
  };
  await runInTransaction(pool, client => sendMessage(client, broadcast, now));
}
