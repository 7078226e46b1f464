import { expect } from '@playwright/test';
import type { App } from './openApp';

export function pressButton({ page }: App, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Waits for `text` on the current screen, and then captures that screen as `name`. */
export async function captureWhenVisible(
  app: App,
  text: string | RegExp,
  name: string,
  options?: Parameters<App['captureScreen']>[1],
): Promise<void> {
  await expect(app.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await app.captureScreen(name, options);
}

/** Lengthens timers in the range of a toast's duration, so that a toast outlasts a screen's screenshots. */
export function extendToastDuration({ page }: App): Promise<void> {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs) => setTimeout(handler, delayMs > 2500 && delayMs < 9000 ? 30_000 : delayMs);
  });
}
