import {
  FEE_PATHS,
  feePreviewSchema,
  feeRevisionSchema,
  feeSchema,
  schoolRecordParamsSchema,
} from '@riwaq/core';
import type { Router } from 'express';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { requireAdminRecordKey } from '../school/requireAdminRecordKey';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireSchoolAdmin } from '../school/schoolAuthorization';
import { runWithBilling } from './billingService';
import { getFeeSummary, insertFee, listFees, resumeFee, stopFee, updateFee } from './feeQueries';
import { deleteFeeWithoutPayments, previewFee } from './feeService';

export function registerFeeRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  router.get(FEE_PATHS.fees, async (request, response) => {
    const { organizationId } = await requireSchoolAdmin(context, request);
    response.json(await listFees(pool, organizationId));
  });

  router.get(FEE_PATHS.summary, async (request, response) => {
    const { organizationId, today } = await requireSchoolAdmin(context, request);
    response.json(await getFeeSummary(pool, organizationId, today));
  });

  router.post(FEE_PATHS.preview, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    response.json(await previewFee(pool, access, feePreviewSchema.parse(request.body)));
  });

  router.put(FEE_PATHS.fee, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    const fee = feeSchema.parse(request.body);
    requireFound(
      await runWithBilling(pool, { ...access, feeId: key.id }, client =>
        insertFee(client, key, fee, access.today),
      ),
      'fee',
    );
    response.sendStatus(204);
  });

  router.delete(FEE_PATHS.fee, async (request, response) => {
    const key = await requireAdminRecordKey(context, request);
    await runWithSchoolLock(pool, key, client => deleteFeeWithoutPayments(client, key));
    response.sendStatus(204);
  });

  router.put(FEE_PATHS.revision, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    const revision = feeRevisionSchema.parse(request.body);
    requireFound(
      await runWithBilling(pool, { ...access, feeId: key.id }, client =>
        updateFee(client, key, revision, access.today),
      ),
      'fee',
    );
    response.sendStatus(204);
  });

  router.put(FEE_PATHS.stop, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    requireFound(
      await runWithBilling(pool, { ...access, feeId: key.id }, client =>
        stopFee(client, key, access.today),
      ),
      'fee',
    );
    response.sendStatus(204);
  });

  router.delete(FEE_PATHS.stop, async (request, response) => {
    const access = await requireSchoolAdmin(context, request);
    const key = schoolRecordParamsSchema.parse(request.params);
    await runWithBilling(pool, { ...access, feeId: key.id }, client => resumeFee(client, key));
    response.sendStatus(204);
  });
}
