import { getPreferencesReference, getUsers } from '@nearlight/server/src/account/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { createNotification, createReplyNotification, listNotifications } from '@nearlight/server/test/notifications';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { chatList } from '../../services/chat/chatList';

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

it('says that a reply has gone with its Moment', async () => {
  const [user, mira] = await createUsers();
  await callFunction('deleteMoment', user, { momentId: (await createReplyNotification(user, mira)).id });

  await openNotifications(user);

  await screen.findByText('This Moment has ended, and the reply went with it.');
  expect(screen.queryByText(REPLY_QUOTE)).not.toBeOnTheScreen();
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
