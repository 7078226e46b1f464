import * as z from 'zod';
import { emptySchema, idSchema, timestampSchema } from '../api/primitives';
import { emailAddressSchema } from '../auth/credentials';
import { createTextSchema } from '../text/textFields';
import { moderatedUserSchema } from './moderatorAction';
import { reportReasonSchema, targetTypeSchema } from './report';

/** The rows in one page of the blocked list, the ended conversations and the suspended users. Firestore limits an "in" filter to 30 values. */
export const SAFETY_LIST_PAGE_SIZE = 30;

/** It names neither the other user nor the cause, so that a block, an unmatch and a deletion look the same. */
export const endedConversationSchema = z.object({
  chatId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  isReported: z.boolean(),
});

export type EndedConversation = z.infer<typeof endedConversationSchema>;

/** The last conversation of the previous page. */
const endedConversationCursorSchema = endedConversationSchema.pick({ endedAt: true, chatId: true });

export const reportEndpoints = {
  createReport: {
    request: z.object({
      /** `conversation` reports the other user of the chat whose id is targetId. */
      targetType: z.enum([...targetTypeSchema.options, 'conversation']),
      targetId: idSchema,
      /** Required for a message. For a user, it adds the last messages of that chat to the evidence. */
      chatId: idSchema.optional(),
      /** Whom to report instead, if the Moment, reply or Spark no longer exists. */
      authorId: idSchema.optional(),
      reason: reportReasonSchema,
      note: createTextSchema('reportNote').optional(),
    }),
    response: emptySchema,
  },
  listEndedConversations: {
    request: z.object({ cursor: endedConversationCursorSchema.nullable().default(null) }),
    response: z.object({
      conversations: z.array(endedConversationSchema),
      nextCursor: endedConversationCursorSchema.nullable(),
    }),
  },
};

export const MAX_MODERATED_USER_COUNT = 100;

const reasonSchema = createTextSchema('moderatorReason');

const targetKeySchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

/** The open items of a target that a moderator has seen. An item newer than `reviewedUntil` stays in the queue. */
const reviewSchema = targetKeySchema.extend({ reviewedUntil: timestampSchema });

export type Review = z.infer<typeof reviewSchema>;

export const moderatorEndpoints = {
  dismissReview: { request: z.object({ review: reviewSchema, reason: reasonSchema }), response: emptySchema },
  hideContent: { request: z.object({ review: reviewSchema, reason: reasonSchema }), response: emptySchema },
  restoreContent: { request: targetKeySchema.extend({ reason: reasonSchema }), response: emptySchema },
  suspendUser: {
    request: z.object({ userId: idSchema, review: reviewSchema.optional(), reason: reasonSchema }),
    response: emptySchema,
  },
  reinstateUser: { request: z.object({ userId: idSchema, reason: reasonSchema }), response: emptySchema },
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
