import { sentSparkList } from '../../services/sparks/sparkLists';
import { useSparksStore } from '../../stores/sparks/sparksStore';

/** True once SparkExplainer has been shown on this device, or the user has sent a Spark from any. */
export function useIsSparkExplained(): boolean {
  const wasExplainerShown = useSparksStore((state) => state.wasExplainerShown);
  const hasSentSpark = sentSparkList.useStore(({ items }) => items.length > 0);
  return wasExplainerShown || hasSentSpark;
}
