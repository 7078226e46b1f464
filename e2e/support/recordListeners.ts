import {
  findMissingIndexes,
  LISTEN_PATH,
  removeListeners,
  type ListenExchange,
} from '@nearlight/dev/server/listenChannels';
import { expect, type BrowserContext, type Response } from '@playwright/test';

/** A test redirects a query here to make its listener fail, so it needs no index. */
export const DENIED_COLLECTION_ID = 'denied';

async function readExchange(response: Response): Promise<ListenExchange> {
  // Chromium drops a response's body when its page navigates or closes.
  const responseBody = await response.text().catch(() => '');
  return { url: response.url(), requestBody: response.request().postData() ?? '', responseBody };
}

/**
 * Records the Firestore listeners of `context`.
 * Its result, called after the test, removes them and checks their indexes.
 */
export function recordListeners(context: BrowserContext): () => Promise<void> {
  const exchanges: Promise<ListenExchange>[] = [];
  context.on('response', (response) => {
    if (response.url().includes(LISTEN_PATH) && response.request().postData()) exchanges.push(readExchange(response));
  });
  return async function finishListeners() {
    const finishedExchanges = await Promise.all(exchanges);
    await removeListeners(finishedExchanges);
    const missingIndexes = findMissingIndexes(finishedExchanges).filter(
      (index) => !index.startsWith(DENIED_COLLECTION_ID),
    );
    expect(missingIndexes, 'firestore.indexes.json lacks an index').toEqual([]);
  };
}
