import * as z from 'zod';
import { BILLING_STORES } from './premiumApi';

export const purchaseKeySchema = z.object({
  store: z.enum(BILLING_STORES),
  /** An App Store transaction id or a Google Play purchase token. It becomes a URL path segment. */
  reference: z
    .string()
    .max(2000)
    .regex(/^[\w-][\w.-]*$/),
});
export type PurchaseKey = z.output<typeof purchaseKeySchema>;
