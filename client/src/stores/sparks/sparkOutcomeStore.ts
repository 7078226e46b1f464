import type { ApiResponse, ErrorDetails } from '@nearlight/common';
import { createAccountStore } from '../../core/accountStore';
import type { OutgoingSpark } from './sparkTarget';

type SparkResult =
  /** `queued` follows a missing connection, and `delayed` a response that says to try later. */
  | { kind: 'queued' }
  | { kind: 'delayed' }
  | { kind: 'delivered'; response: ApiResponse<'sendSpark'> }
  | { kind: 'rejected'; rejection: ErrorDetails };

export type SparkOutcome = SparkResult & {
  spark: OutgoingSpark;
  /** False for a Spark that waited in the outbox. Its outcome must not navigate. */
  isImmediate: boolean;
};

/** Holds the latest outcome. The outbox publishes each, and the presenter subscribes. */
export const useSparkOutcomeStore = createAccountStore<{ outcome: SparkOutcome | null }>({
  name: 'sparkOutcome',
  initialState: { outcome: null },
});

export function publishSparkOutcome(outcome: SparkOutcome): void {
  useSparkOutcomeStore.setState({ outcome });
}
