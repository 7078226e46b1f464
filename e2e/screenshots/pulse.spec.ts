import { DAY_MS, getCellId, HOUR_MS } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { seedMoment } from '@nearlight/server/test/moments';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { seedNearbyUsers } from '@nearlight/server/test/seedNearbyUsers';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import { createNeighbourhood, NEIGHBOURS, VIEWER_PROFILE } from '../support/neighbourhood';

const CITY_NAMES = ['Ada', 'Ben', 'Cleo', 'Dario', 'Elif', 'Finn', 'Greta', 'Hugo', 'Ines', 'Lars', 'Rosa'];

async function createScene(viewerOptions = {}) {
  const position = createRandomPosition();
  const neighbours = await createNeighbourhood(position);
  return { position, neighbours, user: await createUser({ profile: VIEWER_PROFILE, ...viewerOptions }) };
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

test('state tags and Not for me', async ({ openApp }) => {
  const scene = await createScene({ tier: 'plus' });
  const [jonas, amara, , priya] = scene.neighbours;
  await Promise.all([createSpark(jonas, scene.user), createSpark(scene.user, amara), createChat(scene.user, priya)]);
  const { page, captureScreen, navigate } = await openApp(scene);
  await expect(page.getByText('Sparked you')).toBeVisible();
  await captureScreen('tags', { hasVariants: true });

  await findCard(page).click();
  await page.getByRole('button', { name: 'Not for me' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('dismissed');

  await page.getByText('Chatting').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('tags-handled');

  await navigate('Settings');
  await page.getByRole('button', { name: 'Not for me' }).click();
  await captureScreen('bring-back', { hasVariants: true });
});

test('a city', async ({ openApp }) => {
  const scene = await createScene();
  await seedNearbyUsers(200, (index) => ({
    cell: getCellId(offsetPosition(scene.position, 0, index % 22)),
    profile: { ...NEIGHBOURS[index % NEIGHBOURS.length].profile, displayName: CITY_NAMES[index % CITY_NAMES.length] },
  }));
  const { page, captureScreen } = await openApp(scene);
  await expect(page.getByText('200+ people within 25 km')).toBeVisible();
  await captureScreen('city', { hasVariants: true });
});

for (const [name, cardCount] of [
  ['quiet', 0],
  ['quiet-few', 1],
] as const) {
  test(name, async ({ openApp }) => {
    const position = createRandomPosition();
    await createNeighbourhood(position, NEIGHBOURS.slice(0, cardCount));
    for (const [displayName, hourCount, text] of [
      ['Tom', 3, 'Easy 8 km run tonight at 7 from the harbour. Anyone?'],
      ['Ada', 50, 'The library has a new poetry shelf and nobody to argue about it with.'],
    ] as const) {
      const cell = getCellId(offsetPosition(position, 0, 3));
      const createdAt = Date.now() - hourCount * HOUR_MS;
      await seedMoment(await createUser({ profile: { displayName } }), { cell, text, createdAt });
    }
    const { page, captureScreen } = await openApp({ position, user: await createUser({ profile: VIEWER_PROFILE }) });
    await expect(page.getByText('Posted nearby this week')).toBeVisible();
    await captureScreen(name, { hasVariants: true });
  });
}

test('a profile and its match', async ({ openApp }) => {
  const scene = await createScene({ tier: 'plus' });
  const text = 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?';
  await seedMoment(scene.neighbours[2], { cell: getCellId(scene.position), text });
  const { page, captureScreen } = await openApp(scene);
  await findCard(page).click();
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen('profile', { hasVariants: true });

  await page.getByRole('button', { name: 'How you two match' }).click();
  await captureScreen('profile-match', { hasVariants: true });

  await page.getByText('Interests', { exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(70, 830, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Worked out live, never stored')).toBeHidden();
  await page.getByRole('button', { name: 'How you two match' }).scrollIntoViewIfNeeded();
  await captureScreen('profile-end');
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

test('a hidden profile', async ({ openApp }) => {
  const profile = { ...VIEWER_PROFILE, moderationState: 'hidden' };
  const { page, captureScreen } = await openApp(await createScene({ profile }));
  await expect(findCard(page)).toBeVisible();
  await captureScreen('hidden-profile', { hasVariants: true });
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
