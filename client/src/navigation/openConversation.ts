import { navigationRef } from './navigationRef';

/** Returns to the conversation if it is in the stack. */
export function openConversation(chatId: string): void {
  if (navigationRef.isReady()) navigationRef.navigate('Conversation', { chatId }, { pop: true });
}
