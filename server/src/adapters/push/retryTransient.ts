import { setTimeout as sleep } from 'node:timers/promises';

/** A failure after which the same request can succeed. */
export class TransientPushError extends Error {
  override readonly name = 'TransientPushError';
}

export const PUSH_RETRY_DELAYS_MS = [1000, 4000];

/** Runs `attempt`, and again after each of `delaysMs` for as long as it throws TransientPushError. */
export async function retryTransient<Result>(attempt: () => Promise<Result>, delaysMs: number[]): Promise<Result> {
  for (const delayMs of delaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof TransientPushError)) throw error;
      await sleep(delayMs);
    }
  }
  return attempt();
}
