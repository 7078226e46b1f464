/** Groups the keys that are requested in one tick into calls of `fetchBatch`, which must not reject. */
export function createRequestBatcher(maxBatchSize: number, fetchBatch: (keys: string[]) => Promise<void>) {
  const queuedKeys = new Set<string>();
  const inFlightKeys = new Set<string>();
  const invalidatedKeys = new Set<string>();

  async function sendBatch(keys: string[]): Promise<void> {
    keys.forEach((key) => inFlightKeys.add(key));
    await fetchBatch(keys);
    for (const key of keys) {
      inFlightKeys.delete(key);
      if (invalidatedKeys.delete(key)) fetchKey(key);
    }
  }

  function sendQueuedKeys(): void {
    const keys = [...queuedKeys];
    queuedKeys.clear();
    while (keys.length > 0) void sendBatch(keys.splice(0, maxBatchSize));
  }

  /** Does nothing while a request for `key` is in flight. */
  function fetchKey(key: string): void {
    if (inFlightKeys.has(key)) return;
    if (queuedKeys.size === 0) queueMicrotask(sendQueuedKeys);
    queuedKeys.add(key);
  }

  /** For a value that has changed. A response in flight may predate the change, so another request follows it. */
  function refetchKey(key: string): void {
    if (inFlightKeys.has(key)) invalidatedKeys.add(key);
    else fetchKey(key);
  }

  return { fetchKey, refetchKey };
}
