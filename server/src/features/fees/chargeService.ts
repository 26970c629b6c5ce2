import {
  limitFeePayment,
  type FeeChargeDetail,
  type FeePaymentInput,
  type Role,
} from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { runWithSchoolLock } from '../school/runWithSchoolLock';
import { requireStudentAccess } from '../school/schoolAuthorization';
import { findCharge, updateWaiver } from './chargeQueries';
import {
  findPayment,
  insertPayment,
  listPaymentsByCharge,
  markPaymentReversed,
} from './paymentQueries';

export const FEE_READER_ROLES: readonly Role[] = ['school_admin', 'parent'];

/** 404 for the charge of another family's child. */
export async function requireChargeDetail(
  pool: Pool,
  access: OrganizationAccess,
  chargeId: string,
): Promise<FeeChargeDetail> {
  const charge = requireFound(await findCharge(pool, access, chargeId), 'charge');
  await requireStudentAccess(pool, access, FEE_READER_ROLES, charge.studentId);
  return { ...charge, payments: await listPaymentsByCharge(pool, chargeId) };
}

/** The school's lock serializes the balance check and the choice of a receipt number. */
export function recordPayment(
  pool: Pool,
  access: OrganizationAccess,
  paymentId: string,
  payment: FeePaymentInput,
): Promise<void> {
  return runWithSchoolLock(pool, access, async client => {
    const isReplay = (await findPayment(client, access.organizationId, paymentId)) !== undefined;
    if (isReplay) {
      return;
    }
    const charge = requireFound(await findCharge(client, access, payment.chargeId), 'charge');
    if (charge.balance === 0) {
      throw new ConflictError('CHARGE_ALREADY_SETTLED');
    }
    limitFeePayment(charge.balance, access.today).parse(payment);
    await insertPayment(client, access, paymentId, payment);
  });
}

export function reversePayment(
  pool: Pool,
  access: OrganizationAccess,
  paymentId: string,
  reason: string,
): Promise<void> {
  return runWithSchoolLock(pool, access, async client => {
    requireFound(await findPayment(client, access.organizationId, paymentId), 'payment');
    await markPaymentReversed(client, paymentId, access.today, reason);
  });
}

/** Waives the balance. Payments already made stand. */
export function waiveCharge(
  pool: Pool,
  access: OrganizationAccess,
  chargeId: string,
  reason: string,
): Promise<void> {
  return runWithSchoolLock(pool, access, async client => {
    const charge = requireFound(await findCharge(client, access, chargeId), 'charge');
    if (charge.balance === 0 && charge.waivedOn === null) {
      throw new ConflictError('CHARGE_ALREADY_SETTLED');
    }
    await updateWaiver(client, access.organizationId, chargeId, {
      waivedOn: charge.waivedOn ?? access.today,
      waiverReason: reason,
    });
  });
}
