import * as z from 'zod';
import { emptySchema, idSchema, timestampSchema } from '../api/primitives';
import { emailAddressSchema } from '../auth/credentials';
import { createTextSchema } from '../text/textFields';
import { moderatedUserSchema } from './moderatorAction';
import { targetTypeSchema } from './report';

export const MAX_MODERATED_USER_COUNT = 100;

const reasonSchema = createTextSchema('moderatorReason');

const targetKeySchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

/** The open items of a target that a moderator has seen. An item newer than `reviewedUntil` stays in the queue. */
const reviewSchema = targetKeySchema.extend({ reviewedUntil: timestampSchema });

export type Review = z.infer<typeof reviewSchema>;

/** `messages` are the reported user's messages in the evidence of the reports that came from a chat. */
const hideScopeSchema = z.enum(['target', 'messages', 'targetAndMessages']);

export type HideScope = z.infer<typeof hideScopeSchema>;

const userActionSchema = z.object({ userId: idSchema, reason: reasonSchema });

export const moderatorEndpoints = {
  dismissReview: { request: z.object({ review: reviewSchema, reason: reasonSchema }), response: emptySchema },
  hideContent: {
    request: z.object({ review: reviewSchema, scope: hideScopeSchema.default('target'), reason: reasonSchema }),
    response: emptySchema,
  },
  restoreContent: { request: targetKeySchema.extend({ reason: reasonSchema }), response: emptySchema },
  suspendUser: { request: userActionSchema.extend({ review: reviewSchema.optional() }), response: emptySchema },
  reinstateUser: { request: userActionSchema, response: emptySchema },
  placeHold: { request: userActionSchema, response: emptySchema },
  liftHold: { request: userActionSchema, response: emptySchema },
  getEvidenceUrl: {
    request: z.object({ mediaKey: idSchema }),
    /** Signed, short-lived, and relative to the functions URL. */
    response: z.object({ path: z.string() }),
  },
  listSuspendedUsers: {
    /** `cursor` is the id of the last user of the previous page. */
    request: z.object({ email: emailAddressSchema.optional(), cursor: idSchema.nullable().default(null) }),
    response: z.object({ users: z.array(moderatedUserSchema), nextCursor: idSchema.nullable() }),
  },
  getModeratedUsers: {
    request: z.object({ userIds: z.array(idSchema).max(MAX_MODERATED_USER_COUNT) }),
    response: z.object({ users: z.array(moderatedUserSchema) }),
  },
};
