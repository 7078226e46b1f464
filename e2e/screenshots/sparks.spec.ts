import { DAY_MS, getCellId, HOUR_MS } from '@nearlight/common';
import { getMoments } from '@nearlight/server/src/moments/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser, type UserOptions } from '@nearlight/server/test/users';
import path from 'node:path';
import { expect, test } from '../support/fixtures';
import { createContextOptions, openApp as openAppInContext, type App } from '../support/openApp';
import { captureWhenVisible, pressButton, extendToastDuration } from '../support/steps';

const ULTRA_MESSAGE = 'Brave, no. Motivated by cinnamon buns, very. Which jetty?';

const createViewer = (options: UserOptions = {}) =>
  createUser({
    ...options,
    profile: { interests: ['hiking', 'books', 'coffee', 'swimming'], intentions: ['dating', 'friendship'] },
  });

const createMira = (options: UserOptions = {}) =>
  createUser({
    verified: true,
    birthDate: '1997-06-02',
    ...options,
    profile: {
      displayName: 'Mira',
      bio: 'Bookbinder by day. I collect cold lakes and second-hand maps.',
      interests: ['hiking', 'books', 'coffee', 'swimming', 'crafts'],
      intentions: ['dating', 'friendship'],
      languages: ['en', 'de'],
      ...options.profile,
    },
  });

const createSparkSender = (displayName: string, bio = '') =>
  createUser({ profile: { displayName, bio }, wallet: { ultraBalance: 1 } });

async function openMomentProfile(openApp, viewerOptions: UserOptions = {}, authorOptions: UserOptions = {}) {
  const [viewer, mira] = await Promise.all([createViewer(viewerOptions), createMira(authorOptions)]);
  const position = createRandomPosition();
  const moment = await seedMoment(mira, { cell: getCellId(position) });
  const app: App = await openApp({ user: viewer, position });
  await extendToastDuration(app);
  await app.navigate('ProfileDetail', { userId: mira.id, band: 1, source: 'moment', momentId: moment.id });
  await expect(app.page.getByText('From the Moment you opened')).toBeVisible();
  return { app, viewer, mira, moment };
}

test('profile, sending and sent', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp, { tier: 'plus' });
  await app.captureScreen('profile', { hasVariants: true });
  await app.page.getByText('Speaks', { exact: true }).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('profile-scrolled');
  await app.page
    .getByRole('heading', { name: /^Mira, 29/ })
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, /^Spark sent to Mira/, 'sent', { hasVariants: true });
});

test('the burst', async ({ browser }) => {
  const context = await browser.newContext({ ...createContextOptions({}), reducedMotion: 'no-preference' });
  const { app } = await openMomentProfile((options) => openAppInContext(context, options));
  await pressButton(app, 'Send Spark');
  await app.page.getByTestId('spark-burst').waitFor();
  await app.page.screenshot({ path: path.resolve(__dirname, '../../screenshots/sparks/burst.light.png') });
  await context.close();
});

test('pack spent', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp, { wallet: { dailyUsed: 5, packBalance: 3 } });
  await captureWhenVisible(app, /^Uses 1 of the 3/, 'pack-offered');
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, /2 left in your pack/, 'pack-spent');
});

test('none left, and finishing on return', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp, { wallet: { dailyUsed: 5 } });
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, 'Spark packs', 'none-left-store', { hasVariants: true });
  await pressButton(app, 'Close');
  await captureWhenVisible(app, 'Get Sparks', 'none-left', { hasVariants: true });
  await pressButton(app, 'Get Sparks');
  await pressButton(app, /^Buy 5 Sparks/);
  await captureWhenVisible(app, 'Send Spark to Mira', 'none-left-purchased');
  await pressButton(app, 'Not now');
  await captureWhenVisible(app, 'Your Spark is ready to go', 'none-left-ready');
});

test('Ultra Spark', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp, { wallet: { ultraBalance: 2 } });
  const field = app.page.getByRole('textbox', { name: 'Your message' });
  await pressButton(app, 'Ultra Spark');
  await field.fill(`You ${BLOCKED_WORD}`);
  await pressButton(app, 'Send Ultra Spark');
  await captureWhenVisible(app, "This content can't be posted", 'ultra-blocked');
  await field.fill(ULTRA_MESSAGE);
  await app.captureScreen('ultra-sheet', { hasVariants: true });
  await pressButton(app, 'Send Ultra Spark');
  await captureWhenVisible(app, /^Ultra Spark sent to Mira/, 'ultra-sent');
});

test('states that arrive while the profile is open', async ({ openApp }) => {
  const { app, viewer, mira } = await openMomentProfile(openApp, {}, { wallet: { ultraBalance: 1 } });
  const sentId = await createSpark(viewer, mira, {}, { now: Date.now() - 5 * HOUR_MS });
  await captureWhenVisible(app, /2 days left/, 'already-pending');
  await callFunction('declineSpark', mira, { sparkId: sentId });
  await captureWhenVisible(app, 'Your Spark was declined', 'cooldown', { hasVariants: true });
  await createSpark(mira, viewer, { ultraMessage: 'I was too quick. Still up for that swim?' });
  await captureWhenVisible(app, 'Mira sent you a Spark', 'received', { hasVariants: true });
});

test('the cooldowns after an expiry and a second decline', async ({ openApp }) => {
  const { app, viewer, mira } = await openMomentProfile(openApp);
  const declineSparkAt = async (now: number) =>
    callFunction('declineSpark', mira, { sparkId: await createSpark(viewer, mira, {}, { now }) }, { now });
  await declineSparkAt(Date.now() - 30 * DAY_MS);
  await createSpark(viewer, mira, {}, { now: Date.now() - 4 * DAY_MS });
  await captureWhenVisible(app, 'Your Spark went unanswered', 'cooldown-expired');
  await declineSparkAt(Date.now() + 7 * DAY_MS);
  await captureWhenVisible(app, /only after they send you a Spark/, 'cooldown-indefinite');
});

test('the price of an Ultra Spark', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp);
  await pressButton(app, 'Ultra Spark');
  await captureWhenVisible(app, /for one Ultra Spark/, 'ultra-price', { hasVariants: true });
});

test('the server responds with 503', async ({ openApp }) => {
  const { app } = await openMomentProfile(openApp);
  await app.page.route('**/sendSpark', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, /^Nearlight is busy/, 'delayed');
});

test('a reply with a Spark', async ({ openApp }) => {
  const position = createRandomPosition();
  await seedMoment(await createMira(), { cell: getCellId(position) });
  const app = await openApp({ user: await createViewer(), position });
  await app.page.getByRole('tab', { name: 'Moments' }).click();
  await pressButton(app, 'Reply to Mira');
  await app.page.getByRole('textbox', { name: 'Your reply' }).fill(ULTRA_MESSAGE);
  await app.page.getByRole('switch', { name: 'Send a Spark with it' }).click();
  await captureWhenVisible(app, 'Send reply and Spark', 'reply-with-spark', { hasVariants: true });
});

test('a Spark that answers a reply, and Undo', async ({ openApp }) => {
  const viewer = await createViewer();
  const [tom, jonas, elif] = await Promise.all([
    createSparkSender('Tom', 'New here. Looking for someone who also thinks that hills are the point.'),
    createSparkSender('Maximiliane Sonnenschein-Weiss', 'I have made lasagne for six again. There is one of me.'),
    createSparkSender('Elif'),
  ]);
  const moment = await seedMoment(tom, { text: 'Easy 8 km run tonight at 7 from the harbour. Anyone?' });
  await seedReply(moment, viewer, { text: 'I can only do 7:30. Meet at the lighthouse?' });
  await createSpark(jonas, viewer, { band: 5 }, { now: Date.now() - 35 * HOUR_MS });
  await createSpark(tom, viewer, { band: 5, momentId: moment.id });
  await createSpark(elif, viewer);
  await createSpark(viewer, await createMira());
  const app = await openApp({ user: viewer });
  await extendToastDuration(app);
  await pressButton(app, 'Sparks, 3 new');
  await expect(app.page.getByText(/^Elif, /)).toBeVisible();
  await app.page.getByRole('button', { name: 'Decline' }).first().click();
  await captureWhenVisible(app, 'Tom answered your reply', 'inbox-reply-and-undo', { hasVariants: true });
  await app.page.getByRole('button', { name: 'Decline' }).first().click();
  await expect(app.page.getByText('Declined Tom’s Spark')).toBeVisible();
  await captureWhenVisible(app, '36 h left', 'inbox-long-name', { hasVariants: true });
});

// A toast is translated when it is shown, so in a small-de variant it keeps the earlier language.
test('a toast with an action on a small German phone', async ({ openApp }) => {
  const viewer = await createViewer();
  await createSpark(await createSparkSender('Maximiliane Sonnenschein-Weiss'), viewer);
  const app = await openApp({ user: viewer, locale: 'de', phone: 'small' });
  await extendToastDuration(app);
  await app.navigate('Sparks');
  await pressButton(app, 'Ablehnen');
  await captureWhenVisible(app, 'Rückgängig', 'undo-german-device');
});

test('crossed Sparks', async ({ openApp }) => {
  const { app, viewer, mira } = await openMomentProfile(openApp);
  await app.page.route('**/sendSpark', async (route) => {
    await createSpark(mira, viewer);
    await route.continue();
  });
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, /^You both sent a Spark/, 'crossed');
});

test('chat already open', async ({ openApp }) => {
  const { app, viewer, mira } = await openMomentProfile(openApp);
  await createChat(viewer, mira);
  await captureWhenVisible(app, 'Open chat', 'chat-open');
});

test('verified only, with a long name', async ({ openApp }) => {
  const profile = { verifiedOnlySparks: true, displayName: 'Maximiliane Sonnenschein-Weiss' };
  const { app } = await openMomentProfile(openApp, {}, { tier: 'pro', profile });
  await captureWhenVisible(app, 'Verified members only', 'verified-only', { hasVariants: true });
});

test('unavailable since', async ({ openApp }) => {
  const { app, viewer, mira } = await openMomentProfile(openApp);
  await callFunction('blockUser', mira, { userId: viewer.id });
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, 'Go back', 'unavailable');
});

test('Moment deleted since', async ({ openApp }) => {
  const { app, moment } = await openMomentProfile(openApp);
  await getMoments(database).doc(moment.id).delete();
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, /The Moment has gone/, 'moment-deleted');
});

test('offline, and a later rejection', async ({ openApp }) => {
  const { app, viewer } = await openMomentProfile(openApp);
  await app.goOffline();
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, 'Spark queued', 'queued');
  await app.navigate('Sparks');
  await app.page.getByRole('tab', { name: 'Sent' }).click();
  await captureWhenVisible(app, 'Queued', 'inbox-offline');
  await database.doc(`wallets/${viewer.id}`).update({ dailyUsed: 5 });
  await app.goOnline();
  await captureWhenVisible(app, /wasn’t sent/, 'rejected-later', { hasVariants: true });
});

test('signing out with a queued Spark', async ({ openApp }) => {
  const [viewer, mira] = await Promise.all([createViewer({}), createMira()]);
  const app = await openApp({ user: viewer });
  await app.navigate('ProfileDetail', { userId: mira.id, band: 1, source: 'pulse' });
  await expect(app.page.getByRole('button', { name: 'Send Spark' })).toBeVisible();
  await app.goOffline();
  await pressButton(app, 'Send Spark');
  await expect(app.page.getByText(/^Your Spark to Mira goes out/)).toBeHidden();
  await pressButton(app, 'Back');
  await app.page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(app, 'Sign out');
  await captureWhenVisible(app, 'Not sent yet: 1 Spark', 'sign-out-unsent', { hasVariants: true });
});

test('own Moment, and loading, sending and error states', async ({ openApp }) => {
  const [viewer, mira] = await Promise.all([createViewer(), createMira()]);
  const app = await openApp({ user: viewer });
  await app.navigate('ProfileDetail', {
    userId: viewer.id,
    band: null,
    source: 'moment',
    momentId: (await seedMoment(viewer)).id,
  });
  await captureWhenVisible(app, /^Sunrise swim/, 'own-moment');
  await pressButton(app, 'Back');

  const stopFailures = await app.failRequests('getProfileCards');
  await app.navigate('ProfileDetail', { userId: mira.id, band: null, source: 'pulse' });
  await captureWhenVisible(app, 'Try again', 'profile-error');
  await stopFailures();
  const releaseRequests = await app.holdRequests('getProfileCards');
  await pressButton(app, 'Try again');
  await app.captureScreen('profile-loading');
  await releaseRequests();

  await app.holdRequests('sendSpark');
  await pressButton(app, 'Send Spark');
  await captureWhenVisible(app, 'Sending…', 'sending');
});

test('inbox', async ({ openApp }) => {
  const viewer = await createViewer();
  const app = await openApp({ user: viewer });
  await app.navigate('Sparks');
  await captureWhenVisible(app, 'No Sparks waiting', 'inbox-empty', { hasVariants: true });
  await app.page.getByRole('tab', { name: 'Sent' }).click();
  await captureWhenVisible(app, 'Make the first move', 'inbox-sent-empty');

  const [priya, theo, noor, kenji, jonas, amara] = await Promise.all(
    ['Priya', 'Theo', 'Noor', 'Kenji', 'Jonas', 'Amara'].map((name) =>
      createSparkSender(name, 'I cook for eight and live alone. Help me fix the ratio.'),
    ),
  );
  const mira = await createMira();
  const ownMoment = await seedMoment(viewer, {
    text: 'Our pub quiz team needs someone who knows anything about sport.',
  });
  await createSpark(viewer, kenji, {}, { now: Date.now() - 4 * DAY_MS });
  await callFunction('declineSpark', amara, { sparkId: await createSpark(viewer, amara) });
  await callFunction('acceptSpark', jonas, { sparkId: await createSpark(viewer, jonas) });
  await createSpark(viewer, mira, { momentId: (await seedMoment(mira)).id });
  await captureWhenVisible(app, /^Sunrise swim/, 'inbox-sent', { hasVariants: true });

  await createSpark(priya, viewer, { band: 5, ultraMessage: ULTRA_MESSAGE }, { now: Date.now() - 2 * DAY_MS });
  await createSpark(noor, viewer, { band: 10 }, { now: Date.now() - HOUR_MS });
  await createSpark(theo, viewer, { band: 1, momentId: ownMoment.id });
  await app.page.getByRole('tab', { name: 'Received' }).click();
  await captureWhenVisible(app, /^Our pub quiz/, 'inbox-received', { hasVariants: true });
});

test('inbox loading and error', async ({ openApp }) => {
  const app = await openApp({ user: await createViewer() });
  await app.navigate('Sparks');
  await expect(app.page.getByText('No Sparks waiting')).toBeVisible();
  await app.page.evaluate(() => nearlight.overrides.setReceivedSparksState({ syncedAt: null }));
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('inbox-loading');
  await app.page.evaluate(() =>
    nearlight.overrides.setReceivedSparksState({ error: new Error('The listener failed.') }),
  );
  await captureWhenVisible(app, 'That didn’t load', 'inbox-error');
});
