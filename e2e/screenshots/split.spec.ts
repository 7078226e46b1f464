import { MAX_CARDS_PER_REQUEST } from '@nearlight/common';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { seedSplitUnlocks } from '@nearlight/server/test/split';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, NEIGHBOURS, VIEWER_PROFILE } from '../support/neighbourhood';

async function createScene(names: string[]) {
  const position = createRandomPosition();
  const neighbours = NEIGHBOURS.filter(({ profile }) => names.some((name) => profile.displayName.startsWith(name)));
  await createNeighbourhood(position, neighbours);
  return { position, user: await createUser({ tier: 'plus', profile: VIEWER_PROFILE }) };
}

test('from the first pair to the unlock', async ({ openApp }) => {
  const app = await openApp(await createScene(['Jonas', 'Amara']));
  const { page, captureScreen } = app;
  await app.navigate('Tabs', { screen: 'Split' });

  async function pickJonas() {
    const card = await page.getByRole('button', { name: /^Pick Jonas/ }).elementHandle();
    await card.click();
    await card.waitForElementState('hidden');
  }

  await pickJonas();
  await pickJonas();
  await captureScreen('pair', { hasVariants: true });
  await pickJonas();
  await expect(page.getByText('3/3 · unlocked')).toBeVisible();
  await expect(page.getByText('You can now Spark Jonas')).toBeHidden();
  await captureScreen('unlocked', { hasVariants: true });
});

test('a gold frame and a long name', async ({ openApp }) => {
  const { page, navigate, captureScreen } = await openApp(await createScene(['Mira', 'Maximiliane']));
  await navigate('Tabs', { screen: 'Split' });
  await expect(page.getByRole('button', { name: /^Pick Mira/ })).toBeVisible();
  await captureScreen('gold-long-name', { hasVariants: true });
});

test('an unlock below the next pair', async ({ openApp }) => {
  const scene = await createScene(['Noor', 'Priya']);
  await seedSplitUnlocks(scene.user, 1);
  const { page, navigate, captureScreen, goOffline } = await openApp(scene);
  await navigate('Tabs', { screen: 'Split' });
  await expect(page.getByRole('button', { name: /^Pick Noor/ })).toBeVisible();
  await captureScreen('pair-and-unlock');
  await goOffline();
  await captureScreen('offline');
});

test('a verified-only user, and filters', async ({ openApp }) => {
  const scene = await createScene(['Noor']);
  const profile = { displayName: 'Elif', bio: 'Ask me about bread.', verifiedOnlySparks: true };
  await createNeighbourhood(scene.position, [{ distanceKm: 3, age: 31, tier: 'pro', profile }]);
  const { page, navigate, captureScreen } = await openApp(scene);
  await navigate('Tabs', { screen: 'Split' });
  await expect(page.getByText('Verified only')).toBeVisible();
  await captureScreen('verified-only');

  await navigate('Tabs', { screen: 'Pulse' });
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '1 km' }).click();
  await page.getByRole('button', { name: 'Show people' }).click();
  await navigate('Tabs', { screen: 'Split' });
  await expect(page.getByText('Fewer than two people fit your Pulse filters.')).toBeVisible();
  await captureScreen('empty-filtered');
});

test('more unlocks than one page', async ({ openApp }) => {
  const scene = await createScene([]);
  await seedSplitUnlocks(scene.user, MAX_CARDS_PER_REQUEST + 1);
  const { page, navigate, captureScreen } = await openApp(scene);
  await navigate('Tabs', { screen: 'Split' });
  await page.getByRole('button', { name: 'Show earlier picks' }).waitFor();
  await page.getByText('Nobody sees your picks').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('unlocks-paging');
});

test('error, loading and empty', async ({ openApp }) => {
  const app = await openApp(await createScene([]));
  const { page, captureScreen } = app;
  const stopFailing = await app.failRequests('getSplitPairs');
  await app.navigate('Tabs', { screen: 'Split' });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('error');
  await stopFailing();

  const releaseRequests = await app.holdRequests('getSplitPairs');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen('loading');
  await releaseRequests();
  await expect(page.getByText('Split takes two')).toBeVisible();
  await captureScreen('empty');
});

test('without location access', async ({ openApp }) => {
  const app = await openApp({ user: await createUser(), location: { permission: 'denied' } });
  await app.navigate('Tabs', { screen: 'Split' });
  await expect(app.page.getByText('Pick someone three times')).toBeVisible();
  await app.captureScreen('location-denied');
});
