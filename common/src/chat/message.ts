import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { moderationStateSchema } from '../moderation/moderationState';
import { storedTextSchema } from '../text';
import { messageKindSchema } from './chat';
import { meetingPlanSchema } from './meetingPlan';

export const WAVEFORM_BAR_COUNT = 28;

/** The loudness of a voice message over time, from 0 to 100. */
export const waveformSchema = z.array(countSchema.max(100)).max(WAVEFORM_BAR_COUNT);

/** What a bubble needs to draw itself before the bytes have loaded. */
export const mediaDetailsSchema = z.union([
  z.object({ width: countSchema, height: countSchema }),
  z.object({ durationMs: countSchema, waveform: waveformSchema }),
]);

/** chats/{chatId}/messages/{messageId}. Read by both users while the chat is open. */
export const messageSchema = z.object({
  id: idSchema,
  chatId: idSchema,
  senderId: idSchema,
  /** The position in the chat, from 1, without gaps. Unlike createdAt, it follows the order of commits. */
  sequence: countSchema,
  /** Lets the sender's device match the message with its outbox entry. */
  requestId: idSchema,
  kind: messageKindSchema,
  /** The text, or the place of a plan. */
  body: storedTextSchema.nullable(),
  mediaKey: z.string().nullable(),
  mediaDetails: mediaDetailsSchema.nullable().catch(null),
  mediaExpiresAt: timestampSchema.nullable(),
  /** The current state on a plan. On a plan response, the state that it set. */
  plan: meetingPlanSchema.nullable().catch(null),
  /** An id and not a copy, so that a quote follows a later hiding or expiry. On a plan response, its plan. */
  quotedMessageId: idSchema.nullable().default(null),
  /** Only the recipient can like a message. */
  likedById: idSchema.nullable().default(null),
  /** Set on a reply to a Moment that became the chat's first message. The Moment may no longer exist. */
  momentId: idSchema.nullable().default(null),
  readAt: timestampSchema.nullable(),
  moderationState: moderationStateSchema,
  createdAt: timestampSchema,
});

export type Message = z.infer<typeof messageSchema>;
