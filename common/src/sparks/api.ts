import * as z from 'zod';
import { emptySchema, idSchema } from '../api/primitives';
import { MAX_MOMENT_LOOKUP_COUNT } from '../moments/api';
import { distanceBandSchema } from '../pulse/grid';
import { createTextSchema } from '../text/textFields';
import { sparkBalanceSchema } from './allowance';
import { openingKeySchema, sparkOpeningSchema } from './opening';

export const sparkSourceSchema = z.enum(['pulse', 'moment', 'notification', 'split']);

export const sparksEndpoints = {
  sendSpark: {
    request: z.object({
      toId: idSchema,
      /** Never stored, since it would reveal Split picks. */
      source: sparkSourceSchema,
      /** The band that the sender was shown. The server computes none, which would locate a user by id. */
      band: distanceBandSchema.nullable().default(null),
      /** A Moment by either user. */
      momentId: idSchema.nullable().default(null),
      /** Makes it an Ultra Spark. */
      ultraMessage: createTextSchema('ultraMessage').nullable().default(null),
    }),
    response: z.discriminatedUnion('outcome', [
      z.object({
        outcome: z.literal('sent'),
        sparkId: idSchema,
        balance: sparkBalanceSchema,
        /** True when the request named a Moment that no longer exists. The Spark is sent without it. */
        isMomentUnavailable: z.boolean(),
      }),
      z.object({ outcome: z.literal('alreadyPending') }),
      /** The recipient's own Spark was pending, and this request accepted it. */
      z.object({ outcome: z.literal('accepted'), chatId: idSchema }),
      z.object({ outcome: z.literal('chatOpen'), chatId: idSchema }),
    ]),
  },
  acceptSpark: { request: z.object({ sparkId: idSchema }), response: z.object({ chatId: idSchema }) },
  declineSpark: { request: z.object({ sparkId: idSchema }), response: emptySchema },
  /** Omits a key that has no opening, or whose user is unavailable. */
  getSparkOpenings: {
    request: z.object({ keys: z.array(openingKeySchema).min(1).max(MAX_MOMENT_LOOKUP_COUNT) }),
    response: z.object({ openings: z.array(sparkOpeningSchema) }),
  },
};

export const sparksErrorReasons = [
  'sparkToSelf',
  'sparkBalanceEmpty',
  'ultraBalanceEmpty',
  // The sender's last Spark was declined or expired. details.retryAfterMs is absent when the cooldown is indefinite.
  'sparkCooldown',
  'verificationRequired',
  'sparkSplitLocked',
  'sparkNotPending',
  'senderProfileHidden',
] as const;
