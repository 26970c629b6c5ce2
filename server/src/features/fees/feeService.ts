import {
  listIssuedPeriods,
  planCharges,
  type FeePreviewInput,
  type FeePreviewPeriod,
  type SchoolRecordKey,
} from '@riwaq/core';
import { isForeignKeyViolation } from '../../database/databaseErrors';
import type { Database } from '../../database/queries';
import { ConflictError, InvalidFieldError } from '../../http/httpErrors';
import { getSchoolSettings } from '../school/structureQueries';
import { getBillingInputs, type BillingScope } from './billingQueries';
import { deleteFee, hasFees } from './feeQueries';

/** The charges that creating the fee would issue, counted by period. */
export async function previewFee(
  database: Database,
  scope: BillingScope,
  fee: FeePreviewInput,
): Promise<FeePreviewPeriod[]> {
  const inputs = await getBillingInputs(database, scope);
  const plannedCharges = planCharges({ ...fee, stoppedOn: null }, inputs);
  return listIssuedPeriods(fee, inputs.terms, scope.today)
    .map(period => {
      const charges = plannedCharges.filter(charge => charge.periodStart === period.startDate);
      return {
        frequency: fee.frequency,
        periodStart: period.startDate,
        termName: period.term.name,
        dueDate: period.dueDate,
        chargeCount: charges.length,
        overdueCount: charges.filter(charge => charge.dueDate < scope.today).length,
      };
    })
    .filter(period => period.chargeCount > 0);
}

export async function deleteFeeWithoutPayments(
  database: Database,
  key: SchoolRecordKey,
): Promise<void> {
  try {
    await deleteFee(database, key);
  } catch (error) {
    throw isForeignKeyViolation(error) ? new ConflictError('FEE_HAS_PAYMENTS') : error;
  }
}

/** Stored amounts are minor units of the current currency, so a school with fees must keep it. */
export async function assertCurrencyAllowed(
  database: Database,
  organizationId: string,
  currency: string,
): Promise<void> {
  const settings = await getSchoolSettings(database, organizationId);
  if (currency !== settings.currency && (await hasFees(database, organizationId))) {
    throw new InvalidFieldError('currency', 'currencyInUse');
  }
}
