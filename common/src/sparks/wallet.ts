import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';

/** wallets/{userId}. Read by its owner; written only by the server. */
export const walletSchema = z.object({
  userId: idSchema,
  dailyUsed: countSchema,
  /** The time of the next reset. From then on, dailyUsed counts as 0. */
  dailyResetAt: timestampSchema,
  packBalance: countSchema,
  ultraBalance: countSchema,
});

export type Wallet = z.infer<typeof walletSchema>;
