import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { moderationStateSchema } from '../moderation/moderationState';
import { messageKindSchema } from './chat';

/** chats/{chatId}/messages/{messageId}. Read by both users while the chat is open. */
export const messageSchema = z.object({
  id: idSchema,
  chatId: idSchema,
  senderId: idSchema,
  kind: messageKindSchema,
  body: z.string().nullable(),
  mediaKey: z.string().nullable(),
  mediaExpiresAt: timestampSchema.nullable(),
  readAt: timestampSchema.nullable(),
  moderationState: moderationStateSchema,
  createdAt: timestampSchema,
});

export type Message = z.infer<typeof messageSchema>;
