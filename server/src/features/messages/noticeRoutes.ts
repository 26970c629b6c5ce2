import {
  ADMIN_ROLES,
  MESSAGE_PATHS,
  messageParamsSchema,
  noticeSchema,
  pageQuerySchema,
  type NoticeOptions,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import { createPage } from '../../http/pagination';
import { createRateLimiter } from '../../http/rateLimiter';
import { decodeTimeCursor } from '../../http/timeCursor';
import type { ServerContext } from '../../serverContext';
import { deleteAnnouncement, listAudienceOptions, listSentNotices } from './noticeQueries';
import { sendNotice } from './noticeService';

const NOTICE_RATE_LIMIT = { name: 'send_notice', maxCount: 60, windowMinutes: 60 };

export function registerNoticeRoutes(router: Router, context: ServerContext): void {
  const { pool, clock, pushGateway } = context;
  const rateLimiter = createRateLimiter(pool, NOTICE_RATE_LIMIT);

  router.get(MESSAGE_PATHS.noticeOptions, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const audiences = await listAudienceOptions(pool, organizationId, clock.getNow());
    response.json({ audiences, isPushAvailable: pushGateway !== null } satisfies NoticeOptions);
  });

  router.get(MESSAGE_PATHS.notices, async (request, response) => {
    const { organizationId, userId } = await requireRole(context, request, ADMIN_ROLES);
    const { cursor } = pageQuerySchema.parse(request.query);
    const sortKey = decodeTimeCursor(cursor);
    const rows = await listSentNotices(pool, organizationId, userId, sortKey);
    response.json(createPage(rows, notice => [notice.sentAt, notice.id]));
  });

  router.put(MESSAGE_PATHS.notice, async (request, response) => {
    const access = await requireRole(context, request, ADMIN_ROLES);
    const { messageId } = messageParamsSchema.parse(request.params);
    const notice = noticeSchema.parse(request.body);
    await rateLimiter.consumeAttempt(access.organizationId);
    await sendNotice(context, access, messageId, notice);
    response.sendStatus(204);
  });

  router.delete(MESSAGE_PATHS.notice, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { messageId } = messageParamsSchema.parse(request.params);
    await deleteAnnouncement(pool, organizationId, messageId);
    response.sendStatus(204);
  });
}
