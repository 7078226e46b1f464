import { endpoints } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createOutbox } from '../../core/outbox';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import { findChatSummary } from './chatList';

export const readOutbox = createOutbox({
  name: 'readOutbox',
  payloadSchema: endpoints.markChatRead.request,
  send: ({ id, payload }) => callApi('markChatRead', payload, { requestId: id }),
  getOrderKey: ({ chatId }) => chatId,
  // The chat has closed, which leaves nothing to mark.
  onRejected: ({ id }) => readOutbox.remove(id),
});

/** Returns the later of the server's read position and this device's. Undefined for a chat that is not loaded. */
export function getReadSequence(chatId: string): number | undefined {
  const storedSequence = findChatSummary(chatId)?.readSequence;
  const localSequence = useChatReadStore.getState().readSequences[chatId];
  return storedSequence === undefined ? localSequence : Math.max(storedSequence, localSequence ?? 0);
}

/** Records that the messages up to `sequence` have been on screen. */
export function markChatRead(chatId: string, sequence: number): void {
  if (sequence <= (getReadSequence(chatId) ?? 0)) return;
  useChatReadStore.setState(({ readSequences }) => ({ readSequences: { ...readSequences, [chatId]: sequence } }));
  readOutbox.enqueue({ chatId, sequence });
}
