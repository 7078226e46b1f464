import { Tab } from '../navigation/navigators';
import { PulseScreen } from '../screens/pulse/PulseScreen';
import { startLocationTracking } from '../services/location/locationTracking';
import { startHeartbeat } from '../services/pulse/heartbeat';
import { startPulseFeedListener } from '../services/pulse/pulseFeed';
import { combineSubscriptions } from '../services/subscriptions';
import type { Area } from './area';

export const pulseArea: Area = {
  tab: <Tab.Screen name="Pulse" component={PulseScreen} />,
  startListeners: (userId) =>
    combineSubscriptions([startHeartbeat(), startLocationTracking(), startPulseFeedListener(userId)]),
};
