import { SparkBurst } from '../components/sparks/SparkBurst';
import { UltraSparkSheet } from '../components/sparks/UltraSparkSheet';
import { combineSubscriptions } from '../core/subscriptions';
import { Stack } from '../navigation/navigators';
import { ProfileDetailScreen } from '../screens/sparks/ProfileDetailScreen';
import { SparksScreen } from '../screens/sparks/SparksScreen';
import { declineOutbox } from '../services/sparks/declineSpark';
import { receivedSparkList, sentSparkList } from '../services/sparks/sparkLists';
import { sparkOutbox, startRejectedSparkCleanup } from '../services/sparks/sparkOutbox';
import { startSparkPresenter } from '../services/sparks/sparkPresenter';
import type { Area } from './area';

export const sparksArea: Area = {
  screens: {
    active: (
      <>
        <Stack.Screen name="Sparks" component={SparksScreen} />
        <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
      </>
    ),
  },
  overlay: (
    <>
      <UltraSparkSheet />
      <SparkBurst />
    </>
  ),
  startListeners: () =>
    combineSubscriptions([
      receivedSparkList.start(),
      sentSparkList.start(),
      startSparkPresenter(),
      sparkOutbox.start(),
      declineOutbox.start(),
      startRejectedSparkCleanup(),
    ]),
};
