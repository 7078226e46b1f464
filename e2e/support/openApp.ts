import type { Permission } from '@nearlight/client/src/core/permission';
import type { EndpointName, Locale, Position, User } from '@nearlight/common';
import type { DevSettings } from '@nearlight/dev/client/devSettings';
import type { FakeLocationState } from '@nearlight/dev/client/FakeLocationSource';
import { DEV_SETTINGS_KEY, PORTS } from '@nearlight/dev/devApi';
import { createSignInToken } from '@nearlight/dev/server/signIn';
import { createRandomPosition } from '@nearlight/server/test/positions';
import type { BrowserContext, BrowserContextOptions, Route } from '@playwright/test';
import { emulatePhone, PHONES, type PhoneName } from './phones';
import { capturePage, waitUntilSettled, writeScreenshot } from './screenshots';
import { applyTextLayout, resetTextLayout } from './textLayout';

// WebAuthn rejects an IP address as the relying party.
const APP_URL = `http://localhost:${PORTS.webExport}`;

export interface AppOptions {
  /** Omit it to start signed out. */
  user?: Pick<User, 'id'>;
  /** The default is a random position, far from every other test. */
  position?: Position;
  location?: Partial<FakeLocationState>;
  locale?: Locale;
  phone?: PhoneName;
  isDevMenuVisible?: boolean;
  /** The default is `denied`, so that no banner or permission sheet covers a screen. */
  pushPermission?: Permission;
  /** The default is `unsupported`, so that no passkey offer covers the screen. */
  passkeyMode?: DevSettings['passkeyMode'];
}

export function createContextOptions({ locale = 'en', phone = 'default' }: AppOptions): BrowserContextOptions {
  return {
    viewport: PHONES[phone].viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: locale === 'de' ? 'de-DE' : 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  };
}

/** Opens the web export in `context`, and resolves when its first screen is shown. */
export async function openApp(context: BrowserContext, options: AppOptions) {
  const { user, position = createRandomPosition(), location, phone = 'default', isDevMenuVisible = false } = options;
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await emulatePhone(page, session, phone);

  const devSettings = {
    isMenuVisible: isDevMenuVisible,
    fakeLocation: { position, ...location },
    pushPermission: options.pushPermission ?? 'denied',
    passkeyMode: options.passkeyMode ?? 'unsupported',
  };
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [DEV_SETTINGS_KEY, JSON.stringify({ state: devSettings, version: 0 })],
  );
  await page.goto(APP_URL);
  await page.waitForFunction(() => globalThis.nearlight?.navigationRef.isReady());

  /** Resolves when the account's first screen has replaced the current one. */
  async function signIn({ id }: Pick<User, 'id'>): Promise<void> {
    const previousKey = await page.evaluate(() => nearlight.navigationRef.getRootState().key);
    await page.evaluate((token) => nearlight.signInWithToken(token), await createSignInToken(id));
    await page.waitForFunction(
      (key) => nearlight.navigationRef.isReady() && nearlight.navigationRef.getRootState().key !== key,
      previousKey,
    );
  }

  async function setOffline(isOffline: boolean): Promise<void> {
    await context.setOffline(isOffline);
    // Chromium fires no event on a machine that has only loopback, where it is offline already.
    await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
  }

  async function interceptRequests(name: EndpointName, handleRoute: (route: Route) => unknown) {
    await page.route(`**/${name}`, handleRoute);
    return () => page.unroute(`**/${name}`, handleRoute);
  }

  async function captureAtFontScale(fileName: string, fontScale: number): Promise<void> {
    await page.evaluate((value) => nearlight.setFontScale(value), fontScale);
    await waitUntilSettled(page);
    await applyTextLayout(page, fontScale);
    // The resized text can make a list mount or recycle rows.
    await waitUntilSettled(page);
    await applyTextLayout(page, fontScale);
    await writeScreenshot(page, fileName);
    await resetTextLayout(page);
  }

  async function captureVariants(name: string): Promise<void> {
    await captureAtFontScale(`${name}.large-text`, 1.5);

    await emulatePhone(page, session, 'small');
    await captureAtFontScale(`${name}.small-large-text`, 1.5);
    await page.evaluate(() => nearlight.selectLanguage('de'));
    await captureAtFontScale(`${name}.small-de`, 1);
    await emulatePhone(page, session, phone);
    await page.evaluate(() => nearlight.selectLanguage(null));
  }

  if (user) await signIn(user);

  return {
    page,
    session,
    signIn,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    navigate: (name: string, params?: object) =>
      page.evaluate((route) => nearlight.navigationRef.navigate(route.name, route.params), { name, params }),

    /** Fails calls of the function until the result is called. */
    failRequests: (name: EndpointName) => interceptRequests(name, (route) => route.abort()),

    /** Leaves calls of the function pending, to show a loading state, until the result is called. */
    holdRequests: (name: EndpointName) => interceptRequests(name, () => {}),

    /** `hasVariants` adds the screen at 1.5× text on both phones, and on the small phone in German. */
    async captureScreen(name: string, { hasVariants = false } = {}): Promise<void> {
      await capturePage(page, name);
      if (hasVariants) await captureVariants(name);
    },
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
