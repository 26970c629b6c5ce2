import {
  inboxFiltersSchema,
  inboxReadSchema,
  MESSAGE_PATHS,
  messageParamsSchema,
  pageQuerySchema,
  RECENT_MESSAGE_COUNT,
  type Inbox,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireUser } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { createPage, PAGE_SIZE } from '../../http/pagination';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import {
  findInboxMessage,
  getInboxStatus,
  listInboxMessages,
  listInboxSenders,
  markReceiptsRead,
  updateReceiptReadTime,
} from './inboxQueries';
import { serializeFirstPage } from './serializeFirstPage';

const messagesQuerySchema = inboxFiltersSchema.extend(pageQuerySchema.shape);

export function registerInboxRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(MESSAGE_PATHS.messages, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { cursor, ...filters } = messagesQuerySchema.parse(request.query);
    if (!cursor && Object.keys(filters).length === 0) {
      response.type('json').send(await serializeFirstPage(pool, userId));
      return;
    }
    const sortKey = decodeTimeCursor(cursor);
    const rows = await listInboxMessages(pool, userId, PAGE_SIZE + 1, filters, sortKey);
    response.json(createPage(rows, message => [message.sentAt, message.id]));
  });

  router.get(MESSAGE_PATHS.inbox, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const [recentMessages, { unreadCount }, senders] = await Promise.all([
      listInboxMessages(pool, userId, RECENT_MESSAGE_COUNT),
      getInboxStatus(pool, userId),
      listInboxSenders(pool, userId),
    ]);
    response.json({ recentMessages, unreadCount, senders } satisfies Inbox);
  });

  router.get(MESSAGE_PATHS.inboxStatus, async (request, response) => {
    const { userId } = await requireUser(context, request);
    response.json(await getInboxStatus(pool, userId));
  });

  router.put(MESSAGE_PATHS.inboxRead, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { sentUntil } = inboxReadSchema.parse(request.body);
    await markReceiptsRead(pool, userId, sentUntil, clock.getNow());
    response.sendStatus(204);
  });

  router.get(MESSAGE_PATHS.message, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { messageId } = messageParamsSchema.parse(request.params);
    response.json(requireFound(await findInboxMessage(pool, userId, messageId), 'message'));
  });

  router.put(MESSAGE_PATHS.messageRead, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { messageId } = messageParamsSchema.parse(request.params);
    await updateReceiptReadTime(pool, userId, messageId, clock.getNow());
    response.sendStatus(204);
  });

  router.delete(MESSAGE_PATHS.messageRead, async (request, response) => {
    const { userId } = await requireUser(context, request);
    const { messageId } = messageParamsSchema.parse(request.params);
    await updateReceiptReadTime(pool, userId, messageId, null);
    response.sendStatus(204);
  });
}
