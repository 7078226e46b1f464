import { SafetySheet } from '../components/moderation/SafetySheet';
import { Stack } from '../navigation/navigators';
import { BlockedListScreen } from '../screens/moderation/BlockedListScreen';
import { EndedConversationsScreen } from '../screens/moderation/EndedConversationsScreen';
import { startBlocking } from '../services/moderation/blocking';
import type { Area } from './area';

export const moderationArea: Area = {
  screens: {
    active: (
      <>
        <Stack.Screen name="BlockedList" component={BlockedListScreen} />
        <Stack.Screen name="EndedConversations" component={EndedConversationsScreen} />
      </>
    ),
  },
  overlay: <SafetySheet />,
  startListeners: startBlocking,
};
