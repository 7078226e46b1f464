import type { ApiResponse } from '@nearlight/common';
import { useCallback, useState } from 'react';
import { callApi } from '../../core/callApi';
import { useAction } from '../shared/useAction';
import { useRefreshOnFocus } from '../shared/useRefreshOnFocus';

/** `conversations` is null until the first load. The list is not saved on the device. */
export function useEndedConversations() {
  const [list, setList] = useState<ApiResponse<'listEndedConversations'> | null>(null);
  const [error, setError] = useState<unknown>(null);

  // A loaded list is not replaced, which would discard its older pages.
  const isLoaded = list !== null;
  const loadFirstPage = useCallback(() => {
    if (isLoaded) return;
    setError(null);
    callApi('listEndedConversations', {}).then((page) => setList((currentList) => currentList ?? page), setError);
  }, [isLoaded]);
  useRefreshOnFocus(loadFirstPage);

  const cursor = list?.nextCursor ?? null;
  const nextPage = useAction(async () => {
    const { conversations, nextCursor } = await callApi('listEndedConversations', { cursor });
    setList(
      (currentList) => currentList && { conversations: [...currentList.conversations, ...conversations], nextCursor },
    );
  });

  function markReported(chatId: string) {
    setList(
      (currentList) =>
        currentList && {
          ...currentList,
          conversations: currentList.conversations.map((item) =>
            item.chatId === chatId ? { ...item, isReported: true } : item,
          ),
        },
    );
  }

  const conversations = list?.conversations ?? null;
  return { conversations, error, retry: loadFirstPage, markReported, hasNextPage: cursor !== null, nextPage };
}
