import { SparkBurst } from '../components/sparks/SparkBurst';
import { UltraSparkSheet } from '../components/sparks/UltraSparkSheet';
import { startSparkListeners } from '../services/sparks/sparkListeners';
import { sparkOutbox } from '../services/sparks/sparkOutbox';
import type { SparkTarget } from '../services/sparks/sparkTarget';
import { combineSubscriptions } from '../services/subscriptions';
import type { Area } from './area';

export type SparksRoutes = { Sparks: undefined; ProfileDetail: SparkTarget };

export const sparksArea: Area = {
  overlay: (
    <>
      <UltraSparkSheet />
      <SparkBurst />
    </>
  ),
  startListeners: (userId) => combineSubscriptions([startSparkListeners(userId), sparkOutbox.start()]),
};
