import { countSchema, type ChatSummary } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const readStateSchema = z.object({
  /** What this device has shown, by chat id. It can be ahead of a summary's readSequence, as while offline. */
  readSequences: z.record(z.string(), countSchema),
});

type ReadState = z.infer<typeof readStateSchema>;

export const useChatReadStore = createAccountStore<ReadState>({
  name: 'chatList',
  initialState: { readSequences: {} },
  schema: readStateSchema,
});

export function selectUnreadCount({ readSequences }: ReadState, summary: ChatSummary): number {
  const unseenCount = (summary.lastMessage?.sequence ?? 0) - (readSequences[summary.chatId] ?? 0);
  return Math.max(0, Math.min(summary.unreadCount, unseenCount));
}
