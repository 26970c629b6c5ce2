import { buildPath, FEE_PATHS, type FeePaymentInput } from '@riwaq/core';
import { useQueuedPuts } from '../../../hooks/useWrite';

/** The charge's payments in the write queue. They count as paid only once the server accepts them. */
export function useWaitingPayments(
  organizationId: string,
  chargeId: string,
): (FeePaymentInput & { writeId: string })[] {
  return useQueuedPuts<FeePaymentInput>(buildPath(FEE_PATHS.payments, { organizationId }))
    .filter(write => write.body.chargeId === chargeId)
    .map(write => ({ ...write.body, writeId: write.id }));
}
