import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_MS = 2000;

/** Resolves when the DOM has stopped changing, or after MAX_SETTLE_MS for a screen that keeps moving. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    ([quietPeriodMs, maxSettleMs]) =>
      new Promise<void>((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { attributes: true, childList: true, characterData: true, subtree: true });
        setTimeout(() => observer.disconnect(), maxSettleMs);
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}

/** Writes screenshots/<spec name>/<fileName>.png. */
export async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  const area = path.basename(test.info().file, '.spec.ts');
  await waitUntilSettled(page);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, area, `${fileName}.png`) });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

/** Writes a dark and a light screenshot of any page. A serious axe finding fails the test after it has finished. */
export async function capturePage(page: Page, name: string): Promise<void> {
  // Chromium drops the change event of a media query that a render reads first, as expo-status-bar does.
  await waitUntilSettled(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `axe findings on ${name}.${colorScheme}`).toEqual([]);
  }
}
