import { SCHOOL_PATHS } from '@riwaq/core';
import type { Router } from 'express';
import type { ServerContext } from '../../serverContext';
import { requireSchoolMember } from './schoolAuthorization';
import { getSchoolStructure } from './schoolService';

export function registerSchoolRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(SCHOOL_PATHS.structure, async (request, response) => {
    response.json(await getSchoolStructure(pool, await requireSchoolMember(context, request)));
  });
}
