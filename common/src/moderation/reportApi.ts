import * as z from 'zod';
import { emptySchema, idSchema, timestampSchema } from '../api/primitives';
import { messageKindSchema } from '../chat/chat';
import { createTextSchema } from '../text/textFields';
import { reportReasonSchema, targetTypeSchema } from './report';

/** The rows in one page of the blocked list, the ended conversations and the suspended users. Firestore limits an "in" filter to 30 values. */
export const SAFETY_LIST_PAGE_SIZE = 30;

/** It names neither the other user nor the cause, so that a block, an unmatch and a deletion look the same. */
export const endedConversationSchema = z.object({
  chatId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** The start of the caller's own last message, which tells conversations apart. Null when they wrote none. */
  lastOwnMessage: z.object({ kind: messageKindSchema, preview: z.string() }).nullable(),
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
      /** Whom to report instead, if the Moment, reply or Spark does not exist for the caller. */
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
