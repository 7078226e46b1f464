import {
  findMissingIndexes,
  LISTEN_PATH,
  removeListeners,
  type ListenExchange,
} from '@nearlight/dev/server/listenChannels';
import { expect, type BrowserContext, type Response } from '@playwright/test';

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
    expect(findMissingIndexes(finishedExchanges), 'firestore.indexes.json lacks an index').toEqual([]);
  };
}
