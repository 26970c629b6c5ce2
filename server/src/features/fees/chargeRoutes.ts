import {
  chargeCursorSchema,
  chargeListQuerySchema,
  FEE_PATHS,
  feeAdjustmentSchema,
  normalizeSearchText,
  schoolRecordParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireRole } from '../../http/authorization';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { requireReadableStudent } from '../school/requireReadableStudent';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { listLinkedStudents } from '../students/rosterQueries';
import { listCharges, listChargesByStudents, updateWaiver } from './chargeQueries';
import { FEE_READER_ROLES, requireChargeDetail, waiveCharge } from './chargeService';

export function registerChargeRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(FEE_PATHS.charges, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { cursor, ...filter } = chargeListQuerySchema.parse(request.query);
    const charges = await listCharges(
      pool,
      access,
      filter,
      decodeCursor(cursor, chargeCursorSchema),
    );
    response.json(
      createPage(charges, charge => [
        charge.dueDate,
        normalizeSearchText(charge.studentName),
        charge.id,
      ]),
    );
  });

  router.get(FEE_PATHS.studentCharges, async (request, response) => {
    const { access, student } = await requireReadableStudent(context, request, FEE_READER_ROLES);
    response.json(await listChargesByStudents(pool, access, [student.id]));
  });

  router.get(FEE_PATHS.familyCharges, async (request, response) => {
    const access = await requireRole(context, request, ['parent']);
    const students = await listLinkedStudents(pool, access.organizationId, access.userId);
    const childIds = students.filter(student => student.role === 'parent').map(child => child.id);
    response.json(await listChargesByStudents(pool, access, childIds));
  });

  router.get(FEE_PATHS.charge, async (request, response) => {
    const access = await requireRole(context, request, FEE_READER_ROLES);
    const { id } = schoolRecordParamsSchema.parse(request.params);
    response.json(await requireChargeDetail(pool, access, id));
  });

  router.put(FEE_PATHS.waiver, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const { id } = schoolRecordParamsSchema.parse(request.params);
    await waiveCharge(pool, access, id, feeAdjustmentSchema.parse(request.body).reason);
    response.sendStatus(204);
  });

  router.delete(FEE_PATHS.waiver, async (request, response) => {
    const { organizationId, id } = await requireAdminRecordKey(context, request);
    await updateWaiver(pool, organizationId, id, { waivedOn: null, waiverReason: '' });
    response.sendStatus(204);
  });
}
