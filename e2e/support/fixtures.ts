import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { createContextOptions, openApp, type App, type AppOptions } from './openApp';
import { recordListeners } from './recordListeners';

export { expect };

export const test = baseTest.extend<{ openApp: (options?: AppOptions) => Promise<App> }>({
  /** Each call opens a separate phone. An uncaught error in any of them fails the test. */
  async openApp({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const cleanupSteps: (() => Promise<void>)[] = [];
    const uncaughtErrors: unknown[] = [];

    await use(async (options = {}) => {
      const context = await browser.newContext(createContextOptions(options));
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      contexts.push(context);
      cleanupSteps.push(recordListeners(context));
      return openApp(context, options);
    });

    await Promise.all(contexts.map((context) => context.close()));
    for (const finishListeners of cleanupSteps) await finishListeners();
    expect(uncaughtErrors).toEqual([]);
  },
});
