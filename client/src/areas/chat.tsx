import { combineSubscriptions } from '../core/subscriptions';
import { Stack, Tab } from '../navigation/navigators';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { chatList, unreadChatList } from '../services/chat/chatList';
import { likeOutbox } from '../services/chat/likeOutbox';
import { messageOutbox } from '../services/chat/messageOutbox';
import { readOutbox } from '../services/chat/readOutbox';
import type { Area } from './area';

export const chatArea: Area = {
  tab: <Tab.Screen name="Chats" component={ChatsScreen} />,
  screens: {
    active: <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.chatId} />,
  },
  startListeners: () =>
    combineSubscriptions([
      chatList.start(),
      unreadChatList.start(),
      messageOutbox.start(),
      likeOutbox.start(),
      readOutbox.start(),
    ]),
};
