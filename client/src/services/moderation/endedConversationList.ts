import { endedConversationSchema, type ApiResponse } from '@nearlight/common';
import { callApi } from '../../core/callApi';
import { createPagedList } from '../../core/pagedList';

export const endedConversationList = createPagedList({
  name: 'endedConversationList',
  itemSchema: endedConversationSchema,
  getKey: ({ chatId }) => chatId,
  async fetchPage(_query: null, cursor: ApiResponse<'listEndedConversations'>['nextCursor']) {
    const { conversations, nextCursor } = await callApi('listEndedConversations', { cursor });
    return { items: conversations, nextCursor };
  },
});

export function markConversationReported(chatId: string): void {
  endedConversationList.updateItems((items) =>
    items.map((item) => (item.chatId === chatId ? { ...item, isReported: true } : item)),
  );
}
