import { endpoints } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createOutbox } from '../../core/outbox';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import { chatList } from './chatList';

export const readOutbox = createOutbox({
  name: 'readOutbox',
  payloadSchema: endpoints.markChatRead.request,
  send: ({ id, payload }) => callApi('markChatRead', payload, { requestId: id }),
  getOrderKey: ({ chatId }) => chatId,
  // The chat has closed, which leaves nothing to mark.
  onRejected: ({ id }) => readOutbox.remove(id),
});

/** Records that the messages up to `sequence` have been on screen. */
export function markChatRead(chatId: string, sequence: number): void {
  const { readSequences } = useChatReadStore.getState();
  const storedSequence =
    chatList.useStore.getState().items.find((summary) => summary.chatId === chatId)?.readSequence ?? 0;
  if (sequence <= Math.max(storedSequence, readSequences[chatId] ?? 0)) return;
  useChatReadStore.setState({ readSequences: { ...readSequences, [chatId]: sequence } });
  readOutbox.enqueue({ chatId, sequence });
}
