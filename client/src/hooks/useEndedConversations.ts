import type { EndedConversation } from '@nearlight/common';
import { useCallback, useState } from 'react';
import { callApi } from '../services/callApi';
import { useRefreshOnFocus } from './useRefreshOnFocus';

/** `conversations` is null until the first load. The list is not saved on the device. */
export function useEndedConversations() {
  const [conversations, setConversations] = useState<EndedConversation[] | null>(null);
  const [error, setError] = useState<unknown>(null);

  const reload = useCallback(() => {
    setError(null);
    callApi('listEndedConversations', {}).then((response) => setConversations(response.conversations), setError);
  }, []);
  useRefreshOnFocus(reload);

  function markReported(chatId: string) {
    setConversations(
      (list) => list && list.map((item) => (item.chatId === chatId ? { ...item, isReported: true } : item)),
    );
  }

  return { conversations, error, reload, markReported };
}
