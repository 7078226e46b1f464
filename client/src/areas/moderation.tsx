import { SafetySheet } from '../components/moderation/SafetySheet';
import { Stack } from '../navigation/navigators';
import { BlockedListScreen } from '../screens/moderation/BlockedListScreen';
import { EndedConversationsScreen } from '../screens/moderation/EndedConversationsScreen';
import { blockOutbox } from '../services/moderation/blocking';
import { startAvailabilityChecks } from '../services/moderation/startAvailabilityChecks';
import { combineSubscriptions } from '../services/subscriptions';
import type { Area } from './area';

export type ModerationRoutes = { BlockedList: undefined; EndedConversations: undefined };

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
  startListeners: () => combineSubscriptions([blockOutbox.start(), startAvailabilityChecks()]),
};
