import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { subscriptionSchema } from '../billing/tiers';
import { calendarDateSchema } from '../time';

export const accountStatusSchema = z.enum(['onboarding', 'active', 'ineligible', 'suspended', 'deleted']);

export type AccountStatus = z.infer<typeof accountStatusSchema>;

/** users/{userId}. Read by its owner; written only by the server. */
export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  status: accountStatusSchema,
  birthDate: calendarDateSchema.nullable(),
  /** True for an age block whose date was not typed for this address. The age gate returns when the block ends. */
  isBirthDateProvisional: z.boolean().default(false),
  timeZone: z.string(),
  ...subscriptionSchema.shape,
  verified: z.boolean(),
  verificationState: z.enum(['none', 'pending', 'verified', 'failed']),
  suspensionReason: z.string().nullable(),
  termsAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type User = z.infer<typeof userSchema>;
