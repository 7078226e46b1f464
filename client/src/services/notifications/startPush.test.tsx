import { getNotifications } from '@nearlight/server/src/notifications/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { createTestPushMessage } from '@nearlight/server/test/createTestPushMessage';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { createReplyNotification, listNotifications, listPushTokens } from '@nearlight/server/test/notifications';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { renderAppWithPushes, waitForPush, waitForPushToken } from '../../../test/push';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { selectLanguage } from '../../stores/account/languageStore';
import { signOut } from '../account/signOut';

const getPushState = (app: RenderedApp) => app.fakes.push.store.getState();

async function signOutAndWait() {
  await act(signOut);
  await waitForRoute('Welcome');
}

describe('the permission', () => {
  async function startWithOffer(promptResult: 'granted' | 'denied') {
    const user = await createUser();
    const app = await renderApp({
      user,
      prepare: ({ fakes }) => fakes.push.store.setState({ permission: 'requestable', promptResult }),
    });
    await createSpark(user, await createUser());
    await app.navigate('Sparks');
    await screen.findByText('Don’t miss their answer');
    return { app, user };
  }

  it('is offered after the first Spark, and registers the device', async () => {
    const { app, user } = await startWithOffer('granted');
    expect(getPushState(app).permission).toBe('requestable');

    await pressButton('Turn on notifications');

    await waitForPushToken(app, user);
  });

  it('loses nothing when it is rejected', async () => {
    const { user } = await startWithOffer('denied');
    await pressButton('Turn on notifications');

    await createReplyNotification(user, await createUser());
    await pressButton('Back');
    await pressButton('Notifications, 1 new');

    await screen.findByText('“I have a spare racket. Saturday?”');
  });

  it('is left to the system settings once it has been rejected', async () => {
    const app = await renderApp({ user: await createUser() });
    await app.navigate('NotificationSettings');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('is noticed on return when it was granted in the system settings', async () => {
    const user = await createUser();
    const app = await renderApp({ user });
    await app.moveToBackground();

    app.fakes.push.store.setState({ permission: 'granted' });
    await app.moveToForeground();

    await waitForPushToken(app, user);
  });
});

describe('the token', () => {
  it('is replaced when the system renews it', async () => {
    const user = await createUser();
    const app = await renderAppWithPushes(user);

    app.fakes.push.store.setState({ token: randomUUID() });

    await waitForPushToken(app, user);
  });

  it('is dropped at sign-out, with the pushes that are still listed', async () => {
    const user = await createUser();
    const app = await renderAppWithPushes(user);
    await createReplyNotification(user, await createUser());
    await waitForPush(app, 'momentReply');

    await signOutAndWait();

    await waitFor(async () => expect(await listPushTokens(user)).toEqual([]));
    expect(getPushState(app)).toMatchObject({ presented: [], badgeCount: 0 });
  });

  it('is dropped at the next launch after an offline sign-out', async () => {
    const user = await createUser();
    const app = await renderAppWithPushes(user);
    await app.goOffline();
    await signOutAndWait();
    await waitFor(() => expect(getPushState(app).isRegistered).toBe(false));

    await app.restart();
    await app.goOnline();

    await waitFor(async () => expect(await listPushTokens(user)).toEqual([]));
  });

  it('moves to the next account on the phone', async () => {
    const [firstUser, secondUser] = await Promise.all([createUser(), createUser()]);
    const app = await renderAppWithPushes(firstUser);
    await signOutAndWait();

    await app.signIn(secondUser);

    await waitForPushToken(app, secondUser);
    expect(await listPushTokens(firstUser)).toEqual([]);
  });
});

describe('the system’s notifications', () => {
  it('show no banner for the open conversation', async () => {
    const [user, mira] = await Promise.all([createUser(), createUser()]);
    const chatId = await createChat(user, mira);
    const app = await renderAppWithPushes(user);
    await sendText(mira, chatId);
    const message = await waitForPush(app, 'message');
    await app.navigate('Conversation', { chatId });
    await waitFor(() => expect(getPushState(app).presented).toEqual([]));

    app.fakes.push.deliverPush(message);

    expect(getPushState(app).banner).toBeNull();
  });

  it('keep a message that arrives in the background unseen, even with its conversation open', async () => {
    const [user, mira] = await Promise.all([createUser(), createUser()]);
    const chatId = await createChat(user, mira);
    const app = await renderAppWithPushes(user);
    await app.navigate('Conversation', { chatId });
    await app.moveToBackground();

    await sendText(mira, chatId);

    await waitForPush(app, 'message');
    expect(await listNotifications(user)).toMatchObject([{ seen: false }]);
  });

  it('lose the push and the badge of a user who blocks', async () => {
    const [user, mira] = await Promise.all([createUser(), createUser()]);
    const app = await renderAppWithPushes(user);
    await createReplyNotification(user, mira);
    await waitForPush(app, 'momentReply');
    await waitFor(() => expect(getPushState(app).badgeCount).toBe(1));

    await callFunction('blockUser', mira, { userId: user.id });

    await waitFor(() => expect(getPushState(app)).toMatchObject({ presented: [], badgeCount: 0 }));
  });

  it.each([
    ['seen on another device', (reference) => reference.update({ seen: true })],
    ['withdrawn', (reference) => reference.delete()],
  ])('lose a push that was %s while the app was stopped', async (_, changeNotification) => {
    const [user, mira] = await Promise.all([createUser(), createUser()]);
    const app = await renderAppWithPushes(user);

    await app.restart(async () => {
      await createReplyNotification(user, mira);
      const { data } = await waitForPush(app, 'momentReply');
      await changeNotification(getNotifications(database, user.id).doc(data.notificationId));
    });

    await waitFor(() => expect(getPushState(app).presented).toEqual([]));
  });

  it('get no push while Notifications is open', async () => {
    const user = await createUser();
    const app = await renderAppWithPushes(user);
    await app.navigate('Notifications');
    const message = createTestPushMessage('momentReply');

    app.fakes.push.deliverPush({ ...message, data: { ...message.data, recipientId: user.id, createdAt: Date.now() } });

    expect(getPushState(app)).toMatchObject({ banner: null, presented: [] });
  });

  it('have their channels named in the app’s language', async () => {
    const app = await renderApp({ user: await createUser() });

    await act(() => selectLanguage('de'));

    expect(getPushState(app).labels.channels).toContainEqual({ kind: 'message', name: 'Nachrichten' });
  });
});
