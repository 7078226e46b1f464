import * as z from 'zod';
import { accountErrorReasons } from '../account/api';
import { authErrorReasons } from '../auth/api';
import { billingErrorReasons } from '../billing/api';
import { chatErrorReasons } from '../chat/api';
import { mediaErrorReasons } from '../media/api';
import { moderationErrorReasons } from '../moderation/api';
import { momentsErrorReasons } from '../moments/api';
import { profileErrorReasons } from '../profile/api';
import { pulseErrorReasons } from '../pulse/api';
import { sparksErrorReasons } from '../sparks/api';
import { splitErrorReasons } from '../split/api';
import { verificationErrorReasons } from '../verification/api';

export const generalErrorReasons = [
  'unauthenticated',
  'forbidden',
  'accountOnboarding',
  'accountIneligible',
  'accountSuspended',
  'accountDeleted',
  'appUpdateRequired',
  'invalidRequest',
  'textEmpty',
  'textTooShort',
  'textTooLong',
  'textTooLarge',
  'textWithoutLetter',
  'textHasBadgeSymbol',
  'contentBlocked',
  'rateLimited',
  'tierRequired',
  // One reason for a blocked, unmatched, suspended, deleted or unknown user, so that a block is not revealed.
  'userUnavailable',
  // Transient: the same request can be retried.
  'serviceUnavailable',
  'internal',
] as const;

export const errorReasonSchema = z.enum([
  ...generalErrorReasons,
  ...accountErrorReasons,
  ...authErrorReasons,
  ...billingErrorReasons,
  ...chatErrorReasons,
  ...mediaErrorReasons,
  ...moderationErrorReasons,
  ...momentsErrorReasons,
  ...profileErrorReasons,
  ...pulseErrorReasons,
  ...sparksErrorReasons,
  ...splitErrorReasons,
  ...verificationErrorReasons,
]);

export type ErrorReason = z.infer<typeof errorReasonSchema>;

/** The `details` of a callable error. */
export const errorDetailsSchema = z.object({
  reason: errorReasonSchema,
  /** The request field that was rejected. */
  field: z.string().optional(),
  /** The limit that was exceeded. */
  limit: z.number().optional(),
  /** The delay after which the same request can succeed. */
  retryAfterMs: z.number().optional(),
});

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** A rejected request. `message` is for developers; the client translates `reason`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly details: Omit<ErrorDetails, 'reason'> = {},
  ) {
    super(message);
  }
}
