import {
  ADMIN_ROLES,
  createTextSchema,
  idSchema,
  memberRoleParamsSchema,
  ROLES,
  TEAM_PATHS,
  teamMemberQuerySchema,
} from '@riwaq/core';
import type { Router } from 'express';
import * as z from 'zod';
import { runInTransaction } from '../../database/queries';
import { requireRole, requireUser } from '../../http/authorization';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { listTeamMembers } from './memberQueries';
import { removeMemberRole } from './memberService';

const sortKeySchema = z.tuple([createTextSchema(200), idSchema, z.enum(ROLES)]);

export function registerMemberRoutes(router: Router, context: ServerContext): void {
  const { pool, clock } = context;

  router.get(TEAM_PATHS.members, async (request, response) => {
    const { organizationId } = await requireRole(context, request, ADMIN_ROLES);
    const { cursor, ...filter } = teamMemberQuerySchema.parse(request.query);
    const after = decodeCursor(cursor, sortKeySchema);
    const members = await listTeamMembers(pool, organizationId, { ...filter, after });
    response.json(createPage(members, member => [member.name, member.userId, member.role]));
  });

  router.delete(TEAM_PATHS.memberRole, async (request, response) => {
    const isOwnRole = (await requireUser(context, request)).userId === request.params.userId;
    const { organizationId } = await requireRole(context, request, isOwnRole ? ROLES : ADMIN_ROLES);
    const { userId, role } = memberRoleParamsSchema.parse(request.params);
    await runInTransaction(pool, client =>
      removeMemberRole(client, organizationId, userId, role, clock.getNow()),
    );
    response.sendStatus(204);
  });
}
