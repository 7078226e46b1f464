import { SparkBurst } from '../components/sparks/SparkBurst';
import { UltraSparkSheet } from '../components/sparks/UltraSparkSheet';
import { combineSubscriptions } from '../core/subscriptions';
import { Stack } from '../navigation/navigators';
import { ProfileDetailScreen } from '../screens/sparks/ProfileDetailScreen';
import { SparksScreen } from '../screens/sparks/SparksScreen';
import { startSparkListeners } from '../services/sparks/sparkListeners';
import { sparkOutbox } from '../services/sparks/sparkOutbox';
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
  startListeners: (userId) => combineSubscriptions([startSparkListeners(userId), sparkOutbox.start()]),
};
