import { FEE_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import {
  buildFee,
  buildPayment,
  createCharge,
  createFee,
  createPayment,
} from '../../../../dev/testing/server/feeBuilders';
import type { TestSchool } from '../../../../dev/testing/server/schoolBuilders';
import {
  testSchoolPermissions,
  type RoutePermission,
} from '../../../../dev/testing/server/schoolPermissions';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const ADMIN = { allowed: ['admin'] } as const;
const ADMIN_AND_PARENT = { allowed: ['admin', 'parent'], notFound: ['unrelatedParent'] } as const;
const REASON = { reason: 'Agreed with the head' };
const REVISION = { name: 'Tuition', amount: 3500, dueDay: 1, repricing: 'none' };

function addressRecord(
  createRecord: (school: TestSchool) => Promise<string>,
  body?: object,
): RoutePermission['createRequest'] {
  return async school => ({ params: { id: await createRecord(school) }, body });
}

async function createChargePayment(school: TestSchool): Promise<string> {
  return createPayment(school, await createCharge(school));
}

testSchoolPermissions(server, [
  { method: 'get', path: FEE_PATHS.fees, ...ADMIN },
  { method: 'get', path: FEE_PATHS.summary, ...ADMIN },
  { method: 'get', path: FEE_PATHS.charges, ...ADMIN },
  { method: 'get', path: FEE_PATHS.payments, ...ADMIN },
  { method: 'get', path: FEE_PATHS.studentCharges, ...ADMIN_AND_PARENT },
  { method: 'get', path: FEE_PATHS.familyCharges, allowed: ['parent', 'unrelatedParent'] },
  {
    method: 'post',
    path: FEE_PATHS.preview,
    ...ADMIN,
    createRequest: school => ({ body: buildFee(school) }),
  },
  {
    method: 'put',
    path: FEE_PATHS.fee,
    ...ADMIN,
    createRequest: school => ({ params: { id: randomUUID() }, body: buildFee(school) }),
  },
  { method: 'delete', path: FEE_PATHS.fee, ...ADMIN, createRequest: addressRecord(createFee) },
  {
    method: 'put',
    path: FEE_PATHS.revision,
    ...ADMIN,
    createRequest: addressRecord(createFee, REVISION),
  },
  { method: 'put', path: FEE_PATHS.stop, ...ADMIN, createRequest: addressRecord(createFee) },
  { method: 'delete', path: FEE_PATHS.stop, ...ADMIN, createRequest: addressRecord(createFee) },
  {
    method: 'get',
    path: FEE_PATHS.charge,
    ...ADMIN_AND_PARENT,
    createRequest: addressRecord(createCharge),
  },
  {
    method: 'put',
    path: FEE_PATHS.waiver,
    ...ADMIN,
    createRequest: addressRecord(createCharge, REASON),
  },
  {
    method: 'delete',
    path: FEE_PATHS.waiver,
    ...ADMIN,
    createRequest: addressRecord(createCharge),
  },
  {
    method: 'put',
    path: FEE_PATHS.payment,
    ...ADMIN,
    createRequest: async school => ({
      params: { id: randomUUID() },
      body: buildPayment(await createCharge(school)),
    }),
  },
  {
    method: 'put',
    path: FEE_PATHS.reversal,
    ...ADMIN,
    createRequest: addressRecord(createChargePayment, REASON),
  },
  {
    method: 'get',
    path: FEE_PATHS.receipt,
    ...ADMIN_AND_PARENT,
    createRequest: addressRecord(createChargePayment),
  },
]);
