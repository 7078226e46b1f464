import { DAY_MS, HOUR_MS, MINUTE_MS, type User } from '@nearlight/common';
import { getUsers } from '@nearlight/server/src/account/collections';
import { getReplies, getReplyId } from '@nearlight/server/src/moments/collections';
import { getNotifications } from '@nearlight/server/src/notifications/collections';
import { getProfiles } from '@nearlight/server/src/profile/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import {
  createNotification,
  createReplyNotification,
  listPushTokens,
  setNearbyPreference,
} from '@nearlight/server/test/notifications';
import { createSpark } from '@nearlight/server/test/sparks';
import { createNamedUser, createUser, type UserOptions } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';
import type { App } from '../support/openApp';
import { captureWhenVisible, pressButton, extendToastDuration } from '../support/steps';

async function createViewer(options?: UserOptions): Promise<User> {
  const user = await createUser(options);
  await setNearbyPreference(user, true);
  return user;
}

async function seedEarlierNotification(user: User, kind: 'sparkAccepted' | 'message', name: string, ageMs: number) {
  const actor = await createNamedUser(name);
  const chatId = await createChat(user, actor);
  const id = await createNotification(user, { kind, actorId: actor.id, chatId }, Date.now() - ageMs);
  await getNotifications(database, user.id).doc(id).update({ seen: true });
}

test('every kind', async ({ openApp }) => {
  const user = await createViewer({ tier: 'plus' });
  const now = Date.now();
  await createReplyNotification(user, await createNamedUser('Tomás'), { now: now - 2 * MINUTE_MS });
  const noor = await createNamedUser('Noor');
  await createNotification(user, { kind: 'nearby', actorId: noor.id, band: 5 }, now - 20 * MINUTE_MS);
  const kenji = await createUser({ profile: { displayName: 'Kenji', bio: 'I fix bikes for the price of a story.' } });
  await createSpark(kenji, user, { band: 5 }, { now: now - HOUR_MS });
  await seedEarlierNotification(user, 'sparkAccepted', 'Mira', DAY_MS);
  await seedEarlierNotification(user, 'message', 'Maximiliane Charlotte von Berg', 2 * DAY_MS);

  const app = await openApp({ user, pushPermission: 'granted' });
  await pressButton(app, 'Notifications, 2 new');
  await captureWhenVisible(app, /spare racket/, 'list', { hasVariants: true });
  await app.page.getByText('Earlier').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('list-earlier');
  await app.page.getByText('New', { exact: true }).evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await app.goOffline();
  await captureWhenVisible(app, /^Last updated/, 'offline');
});

test('an Ultra Spark, and a reply that is loading or cannot load', async ({ openApp }) => {
  const user = await createViewer();
  const priya = await createNamedUser('Priya', { wallet: { ultraBalance: 1 } });
  await createReplyNotification(user, await createNamedUser('Tomás'));
  await createSpark(priya, user, { band: 1, ultraMessage: 'You had me at the bench. Is it the one by the canal?' });
  const app = await openApp({ user, pushPermission: 'granted' });
  await app.failRequests('getMomentReplies');
  await pressButton(app, 'Notifications, 1 new');
  await captureWhenVisible(app, /^The reply couldn’t/, 'ultra-and-reply-failed');
});

test('answered Sparks, a hidden reply, a hidden Moment and an unknown kind', async ({ openApp }) => {
  const user = await createViewer();
  const [elif, noor, theo, tomas] = await Promise.all(
    ['Elif', 'Noor', 'Theo', 'Tomás'].map((name) => createNamedUser(name)),
  );
  await createSpark(noor, user, {}, { now: Date.now() - 4 * DAY_MS });
  await callFunction('acceptSpark', user, { sparkId: await createSpark(theo, user) });
  await callFunction('declineSpark', user, { sparkId: await createSpark(elif, user) });
  const { id: momentId } = await createReplyNotification(user, tomas);
  await getReplies(database)
    .doc(getReplyId({ momentId, senderId: tomas.id }))
    .update({ moderationState: 'hidden' });
  await createNotification(user, { kind: 'momentHidden', actorId: user.id, momentId });
  await createNotification(user, { kind: 'eventInvitation', actorId: user.id });
  await createSpark(user, await createUser());
  const app = await openApp({ user, pushPermission: 'granted' });
  await pressButton(app, 'Notifications, 3 new');
  await expect(app.page.getByText('This reply is no longer available.')).toBeVisible();
  await captureWhenVisible(app, 'Declined', 'states', { hasVariants: true });
});

test('loading', async ({ openApp }) => {
  const user = await createViewer();
  for (const name of ['Tomás', 'Noor', 'Kenji']) await createReplyNotification(user, await createNamedUser(name));
  const app = await openApp({ pushPermission: 'granted' });
  await app.holdRequests('getProfileCards');
  await app.signIn(user);
  await pressButton(app, 'Notifications, 3 new');
  await app.captureScreen('loading');
});

test('empty, the offers and the settings', async ({ openApp }) => {
  const app = await openApp({ user: await createUser(), pushPermission: 'requestable' });
  await pressButton(app, 'Notifications');
  await captureWhenVisible(app, 'All quiet for now', 'first-visit', { hasVariants: true });
  await pressButton(app, 'Notification settings');
  await captureWhenVisible(app, 'Around you', 'settings', { hasVariants: true });
  await pressButton(app, 'Back');
  await pressButton(app, 'No thanks');
  await pressButton(app, 'Turn on');
  await expect(app.page.getByText('Notifications are off')).toBeHidden();
  await app.captureScreen('empty');
});

test('the permission offer, rejected', async ({ openApp }) => {
  const user = await createViewer();
  await createSpark(user, await createNamedUser('Mira'));
  const app = await openApp({ user, pushPermission: 'requestable' });
  await app.navigate('Tabs', { screen: 'Chats' });
  await captureWhenVisible(app, 'Don’t miss their answer', 'permission-offer', { hasVariants: true });
  await app.page.evaluate(() => nearlight.fakes.push.store.setState({ promptResult: 'denied' }));
  await pressButton(app, 'Turn on notifications');
  await app.navigate('Notifications');
  await captureWhenVisible(app, 'Open Settings', 'permission-denied');
});

test('a cold start from the dev menu', async ({ openApp }) => {
  const [user, tomas] = await Promise.all([createViewer(), createNamedUser('Tomás')]);
  const app = await openApp({ user, pushPermission: 'granted', isDevMenuVisible: true });
  await extendToastDuration(app);
  await expect.poll(() => listPushTokens(user)).toHaveLength(1);
  // The test backend has no demo city, whose users this endpoint needs.
  await app.page.route('**/emitNotification', (route) =>
    route.fulfill({ body: 'null', headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(app, 'Open the dev menu');
  await app.page.getByRole('switch', { name: 'As a cold start' }).click();
  await app.captureScreen('dev-menu');
  await pressButton(app, 'Moment reply');
  await createReplyNotification(user, tomas);
  await captureWhenVisible(app, 'Replied to your Moment', 'dev-cold-start');

  await pressButton(app, 'Spark');
  await captureWhenVisible(app, /^Spark sent to Tomás/, 'spark-cold-start');
});

test.describe('the Spark action', () => {
  interface Scenario {
    app: App;
    user: User;
    tomas: User;
    momentId: string;
  }

  /** Receives a reply's push, applies `change`, and then activates the push's Spark action. */
  async function runSparkAction(openApp, options: UserOptions, change?: (scenario: Scenario) => Promise<unknown>) {
    const [user, tomas] = await Promise.all([createViewer(options), createNamedUser('Tomás', { tier: 'pro' })]);
    const app: App = await openApp({ user, pushPermission: 'granted' });
    await extendToastDuration(app);
    await expect.poll(() => listPushTokens(user)).toHaveLength(1);
    const moment = await createReplyNotification(user, tomas);
    const data = await app.page.waitForFunction(() => nearlight.fakes.push.store.getState().presented[0]?.data);
    const scenario = { app, user, tomas, momentId: moment.id };
    await change?.(scenario);
    await data.evaluate((pushData) => nearlight.fakes.push.respond('spark', pushData));
    return scenario;
  }

  const requireVerification = ({ tomas }: Scenario) =>
    getProfiles(database).doc(tomas.id).update({ verifiedOnlySparks: true });

  async function declineEarlierSpark({ user, tomas }: Scenario) {
    await callFunction('declineSpark', tomas, { sparkId: await createSpark(user, tomas) });
  }

  const OUTCOMES: [name: string, expectedText: RegExp, change?: (scenario: Scenario) => Promise<unknown>][] = [
    ['already-pending', /is already waiting/, ({ user, tomas }) => createSpark(user, tomas)],
    ['crossed', /^You both sent a Spark/, ({ user, tomas }) => createSpark(tomas, user)],
    ['chat-open', /^You two already have a chat/, ({ user, tomas }) => createChat(user, tomas)],
    ['cooldown', /until you can send another/, declineEarlierSpark],
    ['verified-only', /from verified members only/, requireVerification],
    ['unavailable', /isn't available/, ({ tomas }) => getUsers(database).doc(tomas.id).update({ status: 'suspended' })],
    ['moment-deleted', /The Moment has gone/, ({ user, momentId }) => callFunction('deleteMoment', user, { momentId })],
  ];

  for (const [name, expectedText, change] of OUTCOMES) {
    test(name, async ({ openApp }) => {
      const { app } = await runSparkAction(openApp, {}, change);
      await captureWhenVisible(app, expectedText, `spark-${name}`);
    });
  }

  test('the banner, and sent', async ({ openApp }) => {
    const { app } = await runSparkAction(openApp, {}, async ({ app }) => {
      // On Pulse, axe would measure the light text under the banner against the banner's white.
      await app.navigate('Tabs', { screen: 'Chats' });
      await app.captureScreen('push-banner');
    });
    await captureWhenVisible(app, /4 left today/, 'spark-sent');
  });

  test('pack spent', async ({ openApp }) => {
    const { app } = await runSparkAction(openApp, { wallet: { dailyUsed: 5, packBalance: 3 } });
    await captureWhenVisible(app, /2 left in your pack/, 'spark-pack-spent');
  });

  test('none left', async ({ openApp }) => {
    const { app } = await runSparkAction(openApp, { wallet: { dailyUsed: 5 } });
    await captureWhenVisible(app, 'Spark packs', 'spark-none-left-store');
    await pressButton(app, 'Close');
    await captureWhenVisible(app, 'Get Sparks', 'spark-none-left');
  });

  test('queued, and rejected later', async ({ openApp }) => {
    const scenario = await runSparkAction(openApp, {}, async ({ app }) => {
      await pressButton(app, 'Dismiss');
      await pressButton(app, 'Notifications, 1 new');
      await expect(app.page.getByText(/spare racket/)).toBeVisible();
      await app.goOffline();
    });
    await captureWhenVisible(scenario.app, 'Spark queued', 'spark-queued');
    await requireVerification(scenario);
    await scenario.app.goOnline();
    await captureWhenVisible(scenario.app, /wasn’t sent/, 'spark-rejected-later');
  });

  test('another account', async ({ openApp }) => {
    const { app } = await runSparkAction(openApp, {}, async ({ app }) => {
      await app.signIn(await createUser());
      await expect(app.page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
    });
    await captureWhenVisible(app, /for another account/, 'spark-wrong-account');
  });

  test('signed out', async ({ openApp }) => {
    const { app } = await runSparkAction(openApp, {}, async ({ app, user }) => {
      await callFunction('deleteAccount', user, { confirmation: 'DELETE' });
      await expect(app.page.getByText('Continue with e-mail')).toBeVisible();
    });
    await captureWhenVisible(app, /you’re not signed in/, 'spark-signed-out');
  });

  test('an Ultra Spark, from the profile of a reply', async ({ openApp }) => {
    const user = await createViewer({ wallet: { ultraBalance: 2 } });
    await createReplyNotification(user, await createNamedUser('Tomás'));
    const app = await openApp({ user, pushPermission: 'granted' });
    await extendToastDuration(app);
    await pressButton(app, 'Notifications, 1 new');
    await pressButton(app, 'View Tomás’s profile');
    await captureWhenVisible(app, 'About your Moment', 'reply-profile');
    await pressButton(app, 'Ultra Spark');
    await app.page.getByRole('textbox', { name: 'Your message' }).fill('Saturday works. Loser buys coffee?');
    await pressButton(app, 'Send Ultra Spark');
    await expect(app.page.getByText(/^Ultra Spark sent to/)).toBeVisible();
    await pressButton(app, 'Back');
    await app.captureScreen('spark-ultra');
  });
});
