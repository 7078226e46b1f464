import { MomentSheets } from '../components/moments/MomentSheets';
import { combineSubscriptions } from '../core/subscriptions';
import { Stack, Tab } from '../navigation/navigators';
import { MomentsScreen } from '../screens/moments/MomentsScreen';
import { OwnMomentScreen } from '../screens/moments/OwnMomentScreen';
import { OwnMomentsScreen } from '../screens/moments/OwnMomentsScreen';
import { startMomentExpiry } from '../services/moments/momentRemoval';
import { startOwnMomentUpdates } from '../services/moments/ownMoments';
import type { Area } from './area';

export const momentsArea: Area = {
  tab: <Tab.Screen name="Moments" component={MomentsScreen} />,
  screens: {
    active: (
      <>
        <Stack.Screen name="OwnMoments" component={OwnMomentsScreen} />
        <Stack.Screen name="OwnMoment" component={OwnMomentScreen} />
      </>
    ),
  },
  overlay: <MomentSheets />,
  startListeners: () => combineSubscriptions([startMomentExpiry(), startOwnMomentUpdates()]),
};
