import { combineSubscriptions } from '../core/subscriptions';
import { Stack, Tab } from '../navigation/navigators';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { startChatListListeners } from '../services/chat/chatListListeners';
import { messageOutbox } from '../services/chat/messageOutbox';
import { readOutbox } from '../services/chat/readOutbox';
import type { Area } from './area';

export const chatArea: Area = {
  tab: <Tab.Screen name="Chats" component={ChatsScreen} />,
  screens: {
    active: <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.chatId} />,
  },
  startListeners: (userId) =>
    combineSubscriptions([startChatListListeners(userId), messageOutbox.start(), readOutbox.start()]),
};
