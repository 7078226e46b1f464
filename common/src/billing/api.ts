import * as z from 'zod';
import { storeTransactionSchema } from './purchase';

export const billingEndpoints = {
  syncPurchase: {
    request: storeTransactionSchema,
    /** `inactive`: expired or refunded. `paymentPending`: the store has not collected the payment yet. */
    response: z.object({ status: z.enum(['granted', 'inactive', 'paymentPending']) }),
  },
};

export const billingErrorReasons = ['purchaseNotFound', 'purchaseOtherAccount'] as const;
