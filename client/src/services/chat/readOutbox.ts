import { endpoints } from '@nearlight/common';
import { useChatListStore } from '../../stores/chatListStore';
import { createOutbox } from '../../stores/outbox';
import { callApi } from '../callApi';

export const readOutbox = createOutbox({
  name: 'readOutbox',
  payloadSchema: endpoints.markChatRead.request,
  send: ({ id, payload }) => callApi('markChatRead', payload, { requestId: id }),
  getOrderKey: ({ chatId }) => chatId,
  // The chat has closed, which leaves nothing to mark.
  onRefused: ({ id }) => readOutbox.remove(id),
});

/** Records that the messages up to `sequence` have been on screen. */
export function markChatRead(chatId: string, sequence: number): void {
  const { readSequences, summaries } = useChatListStore.getState();
  const storedSequence = summaries.find((summary) => summary.chatId === chatId)?.readSequence ?? 0;
  if (sequence <= Math.max(storedSequence, readSequences[chatId] ?? 0)) return;
  useChatListStore.setState({ readSequences: { ...readSequences, [chatId]: sequence } });
  readOutbox.enqueue({ chatId, sequence });
}
