import * as z from 'zod';
import { countSchema, idSchema, timestampSchema } from '../api/primitives';
import { storedTextSchema } from '../text';
import { planStateSchema } from './meetingPlan';

/** chats/{chatId}. Read by userA and userB while it is open. */
export const chatSchema = z.object({
  id: idSchema,
  /** The sender of the Spark. */
  userA: idSchema,
  userB: idSchema,
  state: z.enum(['open', 'closed']),
  /** True while a moderator hides the profile of either user. Nothing can be written to a paused chat. */
  isPaused: z.boolean().default(false),
  /** The number of text messages, by sender id. */
  textCounts: z.record(z.string(), countSchema),
  /** The sequence number of the newest message; 0 in an empty chat. */
  lastSequence: countSchema,
  sparkId: idSchema,
  /** The Moment that the Spark was about. */
  momentId: idSchema.nullable(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});

export type Chat = z.infer<typeof chatSchema>;

export const CHAT_PAGE_SIZE = 30;
export const MESSAGE_PAGE_SIZE = 30;

export const IMAGE_UNLOCK_TEXT_COUNT = 3;

export function getOtherUserId({ userA, userB }: Chat, userId: string): string {
  return userId === userA ? userB : userA;
}

export function areImagesUnlocked({ userA, userB, textCounts }: Chat): boolean {
  return [userA, userB].every((userId) => (textCounts[userId] ?? 0) >= IMAGE_UNLOCK_TEXT_COUNT);
}

/** `unknown` is never stored. It replaces a kind that a later version has added, so that the document still parses. */
export const messageKindSchema = z.enum(['text', 'image', 'voice', 'plan', 'planResponse', 'unknown']).catch('unknown');

const lastMessageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  sequence: countSchema,
  kind: messageKindSchema,
  preview: storedTextSchema,
  planState: planStateSchema.nullable().catch(null),
  isHidden: z.boolean().default(false),
});

export type LastMessage = z.infer<typeof lastMessageSchema>;

/** users/{userId}/chatSummaries/{chatId}. Read by its owner, and deleted when the chat closes. */
export const chatSummarySchema = z.object({
  chatId: idSchema,
  otherUserId: idSchema,
  lastMessage: lastMessageSchema.nullable(),
  /** A copy of the chat's field. */
  isPaused: z.boolean().default(false),
  /** The number of the other user's messages after readSequence. */
  unreadCount: countSchema,
  /** The sequence number of the newest message that the owner has had on screen. */
  readSequence: countSchema,
  updatedAt: timestampSchema,
});

export type ChatSummary = z.infer<typeof chatSummarySchema>;
