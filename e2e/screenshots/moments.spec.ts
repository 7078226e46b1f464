import { DAY_MS, getCellId, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { createSpark } from '@nearlight/server/test/sparks';
import { createNamedUser, createUser } from '@nearlight/server/test/users';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

const FEED = [
  {
    name: 'Mira',
    distanceKm: 0,
    ageMs: 12 * MINUTE_MS,
    verified: true,
    text: 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?',
  },
  {
    name: 'Tomás',
    distanceKm: 3,
    ageMs: 2 * DAY_MS,
    verified: false,
    text: 'Our pub quiz team needs someone who knows anything about sport.',
  },
  {
    name: 'Noor',
    distanceKm: 8,
    ageMs: 7 * DAY_MS - 5.5 * HOUR_MS,
    verified: true,
    text: 'New in town. Where do you go to read when it rains?',
  },
];

const REPLIES = [
  { name: 'Tomás', text: 'I have a spare racket. Saturday?' },
  {
    name: 'Maximiliane von Hohenschwangau',
    text: 'Rusty, but I never argue a line call. Count me in if you need a fourth.',
  },
  { name: 'Noor', text: 'Only if the loser buys coffee.' },
];

function seedFeed(position) {
  return Promise.all(
    FEED.map(async ({ name, distanceKm, ageMs, verified, text }) =>
      seedMoment(await createNamedUser(name, { verified }), {
        text,
        cell: getCellId(offsetPosition(position, distanceKm)),
        createdAt: Date.now() - ageMs,
      }),
    ),
  );
}

async function openMoments(openApp, options) {
  const app = await openApp({ user: await createUser(), ...options });
  await app.navigate('Tabs', { screen: 'Moments' });
  return { ...app, press: (name: string) => app.page.getByRole('button', { name, exact: true }).last().click() };
}

test('feed, reply and offline', async ({ openApp }) => {
  const position = createRandomPosition();
  await seedFeed(position);
  const { page, press, captureScreen, goOffline } = await openMoments(openApp, { position });
  await expect(page.getByTestId('moment-feed').getByText(FEED[0].text)).toBeVisible();
  await captureScreen('feed', { hasVariants: true });

  await page
    .getByTestId('moment-feed')
    .getByText(/^under \d+ km$/)
    .first()
    .click();
  await expect(page.getByText('Distances are approximate')).toBeVisible();
  await captureScreen('band');
  await press('Got it');

  await press('Reply to Mira');
  await page.getByLabel('Your reply').fill('Brave, no. Motivated by cinnamon buns, very.');
  await captureScreen('reply', { hasVariants: true });

  await press('Send reply');
  await expect(page.getByTestId('moment-feed').getByText('Replied')).toBeVisible();
  await captureScreen('replied');

  await goOffline();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen('offline');
});

test('composer', async ({ openApp }) => {
  const user = await createUser({ tier: 'pro', profile: { invisible: true } });
  const { page, press, captureScreen } = await openMoments(openApp, { user });
  await expect(page.getByText('It’s quiet around here')).toBeVisible();
  await captureScreen('empty', { hasVariants: true });

  await press('New Moment');
  await captureScreen('composer-invisible');

  await page.getByRole('textbox').fill(`Looking for a ${BLOCKED_WORD} tonight.`);
  await press('Post Moment');
  await expect(page.getByText("This content can't be posted")).toBeVisible();
  await captureScreen('composer-rejected');

  await page
    .getByRole('textbox')
    .fill('Tennis at the canal courts on Saturday. I bring the balls, you bring the excuses.');
  await captureScreen('composer', { hasVariants: true });

  await press('Close');
  await expect(page.getByRole('textbox')).toBeHidden();
  await captureScreen('draft');

  await press('New Moment');
  await press('Post Moment');
  await expect(page.getByText('7 days left')).toBeVisible();
  await captureScreen('posted');
});

test('own Moments', async ({ openApp }) => {
  const position = createRandomPosition();
  const [user] = await Promise.all([createUser(), seedFeed(position)]);
  const cell = getCellId(position);
  const moment = await seedMoment(user, {
    cell,
    text: 'Anyone for tennis this weekend? I serve badly but with conviction.',
  });
  const quietMoment = await seedMoment(user, {
    cell,
    text: 'The herons are back on the canal.',
    createdAt: Date.now() - 3 * DAY_MS,
  });
  for (const { name, text } of REPLIES) await seedReply(moment, await createNamedUser(name), { text });
  const { page, press, navigate, captureScreen } = await openMoments(openApp, { user, position });
  await expect(page.getByRole('button', { name: 'Show 3 replies' })).toBeVisible();
  await captureScreen('feed-own', { hasVariants: true });

  await press('Your Moments');
  await captureScreen('own-list');

  await press('Show 3 replies');
  await expect(page.getByRole('button', { name: 'Spark', exact: true })).toHaveCount(3);
  await captureScreen('own-replies', { hasVariants: true });

  await press('Delete Moment');
  await captureScreen('delete');
  await press('Cancel');

  await navigate('OwnMoment', { momentId: quietMoment.id });
  await expect(page.getByText(/Replies are private/)).toBeVisible();
  await captureScreen('own-no-replies');

  await navigate('OwnMoment', { momentId: randomUUID() });
  await expect(page.getByText('This Moment is gone')).toBeVisible();
  await captureScreen('own-unavailable');
});

test('the profile behind a Spark that follows a reply', async ({ openApp }) => {
  const [user, author] = await Promise.all([createUser(), createNamedUser('Tomás')]);
  const moment = await seedMoment(author, { text: 'Easy 8 km run tonight at 7 from the harbour. Anyone?' });
  await seedReply(moment, user, { text: 'I can only do 7:30. Meet at the lighthouse?' });
  await createSpark(author, user, { band: 5, momentId: moment.id });
  const { page, navigate, captureScreen } = await openApp({ user });
  await navigate('ProfileDetail', { userId: author.id, band: 5, source: 'notification', momentId: moment.id });
  await expect(page.getByText('Your reply', { exact: true })).toBeVisible();
  await captureScreen('profile-own-reply', { hasVariants: true });
});

test('a hidden Moment and a long one', async ({ openApp }) => {
  const position = createRandomPosition();
  const [user, author] = await Promise.all([createUser(), createNamedUser('Mira')]);
  const cell = getCellId(position);
  await seedMoment(user, { cell, text: 'Selling my old bike, message me.', moderationState: 'hidden' });
  await seedMoment(author, { cell, text: ['For the picnic:', ...Array(14).fill('more bread')].join('\n') });
  const { page, press, captureScreen } = await openMoments(openApp, { user, position });
  await expect(page.getByRole('button', { name: 'More', exact: true })).toBeVisible();
  await captureScreen('feed-long');

  await press('Your Moments');
  await expect(page.getByText('Hidden by a moderator')).toBeVisible();
  await captureScreen('own-hidden', { hasVariants: true });
});

test('verified-only author', async ({ openApp }) => {
  const position = createRandomPosition();
  const author = await createNamedUser('Mira', { tier: 'pro', verified: true, profile: { verifiedOnlySparks: true } });
  await seedMoment(author, { cell: getCellId(position) });
  const { press, captureScreen } = await openMoments(openApp, { position });

  await press('Reply to Mira');
  await captureScreen('reply-verified-only');
});

test('loading and failure', async ({ openApp }) => {
  const { page, navigate, captureScreen, holdRequests } = await openApp({ user: await createUser() });
  await holdRequests('listMoments');
  await navigate('Tabs', { screen: 'Moments' });
  await captureScreen('loading');

  const failingApp = await openApp({ user: await createUser() });
  await failingApp.page.route('**/listMoments', (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { status: 'INTERNAL', message: 'listMoments failed.', details: { reason: 'internal' } } },
    }),
  );
  await page.close();
  await failingApp.navigate('Tabs', { screen: 'Moments' });
  await expect(failingApp.page.getByText('That didn’t load')).toBeVisible();
  await failingApp.captureScreen('error');
});

test('location denied', async ({ openApp }) => {
  const { page, captureScreen } = await openMoments(openApp, { location: { permission: 'denied' } });

  await expect(page.getByRole('button', { name: 'Open Settings' }).last()).toBeVisible();
  await captureScreen('location-denied');
});
