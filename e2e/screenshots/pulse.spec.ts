import { DAY_MS } from '@nearlight/common';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, VIEWER_PROFILE } from '../support/neighbourhood';

async function createScene(viewerOptions = {}) {
  const position = createRandomPosition();
  await createNeighbourhood(position);
  return { position, user: await createUser({ profile: VIEWER_PROFILE, ...viewerOptions }) };
}

function findCard(page) {
  return page.getByRole('button', { name: /^Mira, / });
}

test('Plus: radar, list and filters', async ({ openApp }) => {
  const { page, captureScreen } = await openApp(await createScene({ tier: 'plus', wallet: { dailyUsed: 3 } }));
  await expect(findCard(page)).toBeVisible();
  await captureScreen('radar', { hasVariants: true });

  await page.getByRole('button', { name: 'About distances' }).click();
  await captureScreen('bands');
  await page.getByRole('button', { name: 'Got it' }).click();

  await findCard(page).hover();
  await page.mouse.wheel(0, 480);
  await captureScreen('list', { hasVariants: true });

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Chat' }).click();
  await page.getByRole('radio', { name: '90%+' }).click();
  await page.getByRole('slider', { name: 'Up to age' }).hover();
  await page.mouse.down();
  await page.mouse.move(170, 450, { steps: 4 });
  await page.mouse.up();
  await captureScreen('filters', { hasVariants: true });

  await page.getByRole('button', { name: 'Show people' }).click();
  await expect(page.getByText('Nobody fits these filters')).toBeVisible();
  await captureScreen('empty-filtered');
});

test('Free: locked filters, offline and locked settings', async ({ openApp }) => {
  const app = await openApp(await createScene());
  const { page, captureScreen } = app;
  await expect(findCard(page)).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await captureScreen('filters-locked');
  await page.getByRole('button', { name: 'Close' }).click();

  await app.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('offline');
  await app.goOnline();

  await app.navigate('Settings');
  await captureScreen('settings-locked', { hasVariants: true });
  await page.getByRole('button', { name: 'Profile colour' }).click();
  await page.getByRole('radio', { name: 'Aurora' }).click();
  await captureScreen('colour-locked');
});

test('Pro: invisible and settings', async ({ openApp }) => {
  const subscription = { tier: 'pro', tierExpiresAt: Date.now() + 2 * DAY_MS, tierWillRenew: false };
  const { page, captureScreen, navigate } = await openApp(await createScene(subscription));
  await expect(findCard(page)).toBeVisible();

  await page.getByRole('button', { name: 'Go invisible' }).click();
  await expect(page.getByText(/^Invisible ends on/)).toBeVisible();
  await captureScreen('invisible-ending', { hasVariants: true });

  await navigate('Settings');
  await captureScreen('settings');
  await page.getByRole('button', { name: /^Profile colour/ }).click();
  await page.getByRole('radio', { name: 'Sunset' }).click();
  await captureScreen('colour', { hasVariants: true });
});

test('loading, error and empty', async ({ openApp }) => {
  const app = await openApp();
  const { page, captureScreen } = app;
  const stopFailing = await app.failRequests('refreshPulse');
  await app.signIn(await createUser());
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('error');
  await stopFailing();

  const releaseRequests = await app.holdRequests('refreshPulse');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen('loading');
  await releaseRequests();
  await expect(page.getByText('Nobody nearby right now')).toBeVisible();
  await captureScreen('empty', { hasVariants: true });
});

for (const [name, location, title] of [
  ['location-required', { permission: 'requestable' }, 'See who’s around you'],
  ['location-denied', { permission: 'denied' }, 'Location access is off'],
  ['location-off', { isEnabled: false }, 'Location is switched off'],
  ['location-no-fix', { position: null }, 'We can’t find your area'],
] as const) {
  test(name, async ({ openApp }) => {
    const { page, captureScreen } = await openApp({ user: await createUser(), location });
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(name, { hasVariants: name === 'location-denied' });
  });
}
