import { LISTEN_PATH, removeListeners, type ListenExchange } from '@nearlight/dev/server/removeListeners';
import type { BrowserContext, Response } from '@playwright/test';

async function readExchange(response: Response): Promise<ListenExchange> {
  // Chromium drops a response's body when its page navigates or closes.
  const responseBody = await response.text().catch(() => '');
  return { url: response.url(), requestBody: response.request().postData() ?? '', responseBody };
}

/** Records the Firestore listeners of `context`. Returns the function that removes them after the test. */
export function recordListeners(context: BrowserContext): () => Promise<void> {
  const exchanges: Promise<ListenExchange>[] = [];
  context.on('response', (response) => {
    if (response.url().includes(LISTEN_PATH) && response.request().postData()) exchanges.push(readExchange(response));
  });
  return async () => removeListeners(await Promise.all(exchanges));
}
