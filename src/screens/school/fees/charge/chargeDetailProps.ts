import type { FeeChargeDetail } from '@riwaq/core';

export interface ChargeDetailProps {
  organizationId: string;
  charge: FeeChargeDetail;
  /** False for a parent, who only reads. */
  isAdmin: boolean;
}
