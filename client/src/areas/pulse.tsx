import { combineSubscriptions } from '../core/subscriptions';
import { Tab } from '../navigation/navigators';
import { PulseScreen } from '../screens/pulse/PulseScreen';
import { dismissalOutbox } from '../services/pulse/dismissals';
import { startHeartbeat } from '../services/pulse/heartbeat';
import { startLocationTracking } from '../services/pulse/locationTracking';
import { startPulseFeedListener } from '../services/pulse/pulseList';
import type { Area } from './area';

export const pulseArea: Area = {
  tab: <Tab.Screen name="Pulse" component={PulseScreen} />,
  startListeners: (userId) =>
    combineSubscriptions([
      startHeartbeat(),
      startLocationTracking(),
      startPulseFeedListener(userId),
      dismissalOutbox.start(),
    ]),
};
