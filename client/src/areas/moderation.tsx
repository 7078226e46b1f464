import { SafetySheet } from '../components/moderation/SafetySheet';
import { combineSubscriptions } from '../core/subscriptions';
import { Stack } from '../navigation/navigators';
import { BlockedListScreen } from '../screens/moderation/BlockedListScreen';
import { EndedConversationsScreen } from '../screens/moderation/EndedConversationsScreen';
import { blockOutbox } from '../services/moderation/blocking';
import { startAvailabilityChecks } from '../services/moderation/startAvailabilityChecks';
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
  startListeners: () => combineSubscriptions([blockOutbox.start(), startAvailabilityChecks()]),
};
