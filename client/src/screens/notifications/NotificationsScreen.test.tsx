import { getPreferencesReference, getUsers } from '@nearlight/server/src/account/collections';
import { getReplies, getReplyId } from '@nearlight/server/src/moments/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { createNotification, createReplyNotification, listNotifications } from '@nearlight/server/test/notifications';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { chatList } from '../../services/chat/chatList';
import { NOTIFICATION_PAGE_SIZE, unseenNotificationList } from '../../services/notifications/notificationList';

const REPLY_QUOTE = '“I have a spare racket. Saturday?”';

function createUsers(displayName = 'Mira') {
  return Promise.all([createUser(), createUser({ profile: { displayName } })]);
}

async function openNotifications(user) {
  const app = await renderApp({ user });
  await pressButton(/^Notifications/);
  return app;
}

function waitForPreferences(user, expectedPreferences: object) {
  return waitFor(async () =>
    expect((await getPreferencesReference(database, user.id).get()).data()).toMatchObject(expectedPreferences),
  );
}

it('clears the badge on opening, and keeps the notification under New', async () => {
  const [user, mira] = await createUsers();
  await createReplyNotification(user, mira);
  await renderApp({ user });

  await pressButton('Notifications, 1 new');

  await waitFor(async () => expect(await listNotifications(user)).toMatchObject([{ seen: true }]));
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Notifications' });
});

it('sends a Spark from a nearby alert, with its band', async () => {
  const [user, mira] = await createUsers();
  await createNotification(user, { kind: 'nearby', actorId: mira.id, band: 1 });
  await openNotifications(user);
  await screen.findByText(/is nearby and also loves hiking and books/);

  await pressButton('Spark');

  await screen.findByRole('button', { name: 'Spark sent' });
  expect(await listSentSparks(user)).toMatchObject([{ toId: mira.id, band: 1 }]);
});

it('accepts a Spark from its notification', async () => {
  const [user, mira] = await createUsers();
  await createSpark(mira, user);
  await openNotifications(user);

  await pressButton('Accept');

  await waitForRoute('Conversation');
});

it('opens the chat from the notification of a Spark that has been accepted', async () => {
  const [user, mira] = await createUsers();
  await callFunction('acceptSpark', user, { sparkId: await createSpark(mira, user) });
  await openNotifications(user);
  await waitFor(() => expect(chatList.useStore.getState().items).toHaveLength(1));

  await pressButton(/^Mira sent you a Spark/);

  await waitForRoute('Conversation');
});

it('shows the saved notifications offline, and stores that they were seen on reconnect', async () => {
  const [user, mira] = await createUsers();
  await createNotification(user, { kind: 'nearby', actorId: mira.id, band: 5 });
  const app = await renderApp({ user });
  await waitFor(async () => expect(JSON.stringify(await app.readStorage())).toContain('Mira'));
  await app.goOffline();
  await app.restart();

  await pressButton('Notifications, 1 new');
  await screen.findByText(/^Mira is nearby/);
  await app.goOnline();

  await waitFor(async () => expect(await listNotifications(user)).toMatchObject([{ seen: true }]));
});

it("removes a deleted Moment's reply from the list and the badge", async () => {
  const [user, mira] = await createUsers();
  const moment = await createReplyNotification(user, mira);
  await renderApp({ user });
  await screen.findByRole('button', { name: 'Notifications, 1 new' });

  await callFunction('deleteMoment', user, { momentId: moment.id });
  await pressButton('Notifications');

  await screen.findByText('All quiet for now');
});

it("names a reply's Moment", async () => {
  const [user, mira] = await createUsers();
  const moment = await createReplyNotification(user, mira);

  await openNotifications(user);

  expect(await screen.findByText(moment.text)).toBeOnTheScreen();
});

it('offers no Spark for a hidden reply', async () => {
  const [user, mira] = await createUsers();
  const { id: momentId } = await createReplyNotification(user, mira);
  await getReplies(database)
    .doc(getReplyId({ momentId, senderId: mira.id }))
    .update({ moderationState: 'hidden' });

  await openNotifications(user);

  await screen.findByText('This reply is no longer available.');
  expect(screen.queryByRole('button', { name: 'Spark' })).toBeNull();
});

it('shows a reply that came with a Spark once, on the card of that Spark', async () => {
  const [user, mira] = await createUsers();
  await createSpark(mira, user, { momentId: (await createReplyNotification(user, mira)).id });

  await openNotifications(user);

  await screen.findByText('I have a spare racket. Saturday?');
  expect(screen.queryByText(REPLY_QUOTE)).toBeNull();
});

it('raises only the Sparks badge for a reply that came with a Spark', async () => {
  const [user, mira] = await createUsers();
  await createSpark(mira, user, { momentId: (await createReplyNotification(user, mira)).id });

  await renderApp({ user });

  await screen.findByRole('button', { name: 'Sparks, 1 new' });
  await waitFor(() => expect(unseenNotificationList.useStore.getState().items).toHaveLength(2));
  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it("shows a declined Spark's state, and opens its sender's profile", async () => {
  const [user, mira] = await createUsers();
  await callFunction('declineSpark', user, { sparkId: await createSpark(mira, user) });
  await openNotifications(user);

  await pressButton(/^Mira sent you a Spark, Declined/);

  await waitForRoute('ProfileDetail');
});

it('lists a notification of an unknown kind beside the others', async () => {
  const [user, mira] = await createUsers();
  await createReplyNotification(user, mira);
  await createNotification(user, { kind: 'eventInvitation', actorId: mira.id });

  await openNotifications(user);

  await screen.findByText(/Update Nearlight to see it/);
  await screen.findByText(REPLY_QUOTE);
});

it('opens the own Moments from the notification of a hidden Moment', async () => {
  const user = await createUser();
  await createNotification(user, { kind: 'momentHidden', actorId: user.id, momentId: randomUUID() });
  await openNotifications(user);

  await pressButton(/A moderator hid one of your Moments/);

  await waitForRoute('OwnMoments');
});

describe('the badge', () => {
  it('leaves a Spark to the Sparks button and a message to the Chats tab', async () => {
    const [[user, mira], theo] = await Promise.all([createUsers(), createUser()]);
    await createSpark(mira, user);
    await sendText(theo, await createChat(user, theo));
    await createNotification(user, { kind: 'nearby', actorId: mira.id, band: 5 });

    await renderApp({ user });

    await screen.findByRole('button', { name: 'Sparks, 1 new' });
    await screen.findByRole('button', { name: 'Notifications, 1 new' });
  });

  it('counts and clears the unseen notifications beyond the first page', async () => {
    const [user, mira] = await createUsers();
    const chatIds = Array.from({ length: NOTIFICATION_PAGE_SIZE + 5 }, () => randomUUID());
    await Promise.all(
      chatIds.map((chatId) => createNotification(user, { kind: 'sparkAccepted', actorId: mira.id, chatId })),
    );
    await renderApp({ user });

    await pressButton('Notifications, 55 new');

    await waitFor(async () => expect((await listNotifications(user)).filter(({ seen }) => !seen)).toEqual([]));
  });

  it('is cleared on the server although one notification was deleted before its snapshot arrived', async () => {
    const [user, mira] = await createUsers();
    await createNotification(user, { kind: 'nearby', actorId: mira.id, band: 5 });
    await renderApp({ user });
    await screen.findByRole('button', { name: 'Notifications, 1 new' });
    const { useStore } = unseenNotificationList;
    act(() => useStore.setState(({ items }) => ({ items: [...items, { ...items[0], id: 'deleted' }] })));

    fireEvent.press(screen.getByRole('button', { name: 'Notifications, 2 new' }));

    await waitFor(async () => expect(await listNotifications(user)).toMatchObject([{ seen: true }]));
  });
});

it('omits a suspended user', async () => {
  const [user, mira] = await createUsers();
  await createReplyNotification(user, mira);
  await getUsers(database).doc(mira.id).update({ status: 'suspended' });

  await openNotifications(user);

  await screen.findByText('All quiet for now');
});

it('keeps markup and placeholders in a name and a reply as text', async () => {
  const [user, actor] = await createUsers('<b>{{name}}</b>');
  await createReplyNotification(user, actor, { text: '$t(notifications.title) {{text}}' });

  await openNotifications(user);

  await screen.findByText('<b>{{name}}</b> replied to your Moment');
  await screen.findByText('“$t(notifications.title) {{text}}”');
});

it.each([
  { answer: 'Turn on alerts', notifyNearby: true },
  { answer: 'No thanks', notifyNearby: false },
])('ends the nearby offer with "$answer"', async ({ answer, notifyNearby }) => {
  const user = await createUser();
  await openNotifications(user);

  await pressButton(answer);

  await waitForPreferences(user, { notifyNearby });
  expect(screen.queryByRole('button', { name: answer })).not.toBeOnTheScreen();
});

it('stores a per-kind setting', async () => {
  const user = await createUser();
  await openNotifications(user);
  await pressButton('Notification settings');

  fireEvent.press(await screen.findByRole('switch', { name: 'Messages' }));

  await waitForPreferences(user, { notifyMessage: false, notifySparkReceived: true });
});
