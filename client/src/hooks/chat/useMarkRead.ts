import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { markChatRead } from '../../services/chat/readOutbox';
import { useIsForeground } from '../shared/useDevice';

/** Outlasts the scroll events of a jump, and sends one request for a scroll across many messages. */
const MIN_VISIBLE_DURATION_MS = 300;

/** Marks the messages up to `visibleSequence` as read, once it has stayed on screen in the foreground. */
export function useMarkRead(chatId: string, visibleSequence: number): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    const timer = setTimeout(() => markChatRead(chatId, visibleSequence), MIN_VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [chatId, visibleSequence, isFocused, isForeground]);
}
