import { DAY_MS, type User } from '@nearlight/common';
import { getWallets } from '@nearlight/server/src/sparks/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { createTestPushMessage } from '@nearlight/server/test/createTestPushMessage';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { seedReply } from '@nearlight/server/test/moments';
import { createNotification, createReplyNotification, setNearbyPreference } from '@nearlight/server/test/notifications';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { allowPushes, getStackRouteNames, renderAppWithPushes, waitForPush } from '../../../test/push';
import { describeSparkOutcomes } from '../../../test/sparkOutcomes';
import { pressButton, waitForRoute } from '../../../test/steps';
import { useDeviceStore } from '../../core/deviceStore';
import { openMomentComposer } from '../../stores/moments/momentSheetStore';
import { useProfileCardStore } from '../../stores/profile/profileCardStore';
import { signOut } from '../account/signOut';

const SENT_TEXT = 'Spark sent to Mira · 4 left today';

describe('the Spark action of a reply’s push', () => {
  describeSparkOutcomes({
    momentAuthor: 'sender',

    async reachControl({ app, sender, recipient, moment }) {
      await allowPushes(app, sender);
      await seedReply(moment, recipient);
      await createNotification(sender, { kind: 'momentReply', actorId: recipient.id, band: 5, momentId: moment.id });
      const { data } = await waitForPush(app, 'momentReply');
      await screen.findByRole('button', { name: 'Notifications, 1 new' });
      // The offline outcomes name the recipient, which needs their card on the device.
      await waitFor(() => expect(useProfileCardStore.getState().entries[recipient.id]).toBeDefined());
      return () => act(() => app.fakes.push.respond('spark', data));
    },

    async reachProfile() {
      await pressButton('Notifications, 1 new');
      await pressButton('View Mira’s profile');
    },
  });
});

async function startScenario() {
  const [user, mira] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Mira' } })]);
  return { user, mira, app: await renderAppWithPushes(user) };
}

describe('delivery of the Spark action', () => {
  async function receiveReplyPush() {
    const { app, user, mira } = await startScenario();
    await createReplyNotification(user, mira);
    return { app, user, mira, data: (await waitForPush(app, 'momentReply')).data };
  }

  it('sends the Spark after a restart that directly follows the action', async () => {
    const { app, user, mira, data } = await receiveReplyPush();
    app.network.holdRequests('getProfileCards');
    const restoreRequests = app.network.failRequests('sendSpark');

    act(() => app.fakes.push.respond('spark', data));
    await app.restart(restoreRequests);

    await waitFor(async () => expect(await listSentSparks(user)).toMatchObject([{ toId: mira.id }]));
  });

  it('sends from the background', async () => {
    const { app, user, mira } = await startScenario();
    await app.moveToBackground();
    await createReplyNotification(user, mira);
    const { data } = await waitForPush(app, 'momentReply');

    await app.moveToForeground();
    act(() => app.fakes.push.respond('spark', data));

    await screen.findByText(SENT_TEXT);
    expect(await listSentSparks(user)).toMatchObject([{ toId: mira.id, band: 5 }]);
  });

  it('opens the Store for an empty balance while Firestore is still reconnecting', async () => {
    const { app, user, data } = await receiveReplyPush();
    await getWallets(database)
      .doc(user.id)
      .update({ dailyUsed: 5, dailyResetAt: Date.now() + DAY_MS });
    useDeviceStore.setState({ isServerReachable: false });

    act(() => app.fakes.push.respond('spark', data));

    expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
  });

  it('shows the Spark as queued when the network carries no request', async () => {
    const { app, data } = await receiveReplyPush();
    app.network.failRequests('sendSpark');

    act(() => app.fakes.push.respond('spark', data));

    expect(await screen.findByText('Your Spark to Mira goes out when you’re back online')).toBeOnTheScreen();
  });

  it('sends from a cold start, and shows the Spark in the notification’s row', async () => {
    const { app, user, mira } = await startScenario();

    await app.restart(async () => {
      await createReplyNotification(user, mira);
      app.fakes.push.respond('spark', (await waitForPush(app, 'momentReply')).data);
    });

    await screen.findByText(SENT_TEXT);
    await screen.findByRole('button', { name: 'Spark sent' });
    expect(getStackRouteNames()).toEqual(['Pulse', 'Notifications']);
    expect(await listSentSparks(user)).toHaveLength(1);
  });

  it('shows at a cold start that the other user has blocked since', async () => {
    const { app, user, mira } = await startScenario();

    await app.restart(async () => {
      await createReplyNotification(user, mira);
      app.fakes.push.respond('spark', (await waitForPush(app, 'momentReply')).data);
      await callFunction('blockUser', mira, { userId: user.id });
    });

    await screen.findByText("This person isn't available");
    expect(await listSentSparks(user)).toEqual([]);
  });

  it('ignores the same action when a later launch delivers it again', async () => {
    const { app, data } = await receiveReplyPush();
    act(() => app.fakes.push.respond('spark', data));
    await screen.findByText(SENT_TEXT);

    await app.restart(() => app.fakes.push.respond('spark', data));

    await screen.findByRole('button', { name: 'Notifications' });
    expect(getStackRouteNames()).toEqual(['Pulse']);
    expect(app.network.getRequests('sendSpark')).toHaveLength(1);
  });

  it('sends nothing while signed out, nor after the next sign-in', async () => {
    const { app, user, data } = await receiveReplyPush();
    await act(signOut);
    await waitForRoute('Welcome');

    await app.restart(() => app.fakes.push.respond('spark', data));
    await screen.findByText('No Spark was sent, because you’re not signed in');
    await app.signIn(user);

    await waitForRoute('Pulse');
    expect(app.network.getRequests('sendSpark')).toEqual([]);
  });

  it('sends nothing from another account', async () => {
    const { app, data } = await receiveReplyPush();
    await act(signOut);
    await waitForRoute('Welcome');
    await app.signIn(await createUser());
    await waitForRoute('Pulse');

    act(() => app.fakes.push.respond('spark', data));

    await screen.findByText('No Spark was sent. That notification was for another account');
    expect(app.network.getRequests('sendSpark')).toEqual([]);
  });
});

async function acceptSparkFrom(user: User, mira: User) {
  return callFunction('acceptSpark', mira, { sparkId: await createSpark(user, mira) });
}

async function createNearbyAlert(user: User, mira: User) {
  await setNearbyPreference(user, true);
  return createNotification(user, { kind: 'nearby', actorId: mira.id, band: 5 });
}

describe('a tap at a cold start', () => {
  it.each([
    { kind: 'sparkReceived', cause: (user, mira) => createSpark(mira, user), stack: ['Chats', 'Sparks'] },
    { kind: 'sparkAccepted', cause: acceptSparkFrom, stack: ['Chats', 'Conversation'] },
    {
      kind: 'message',
      cause: async (user, mira) => sendText(mira, await createChat(user, mira)),
      stack: ['Chats', 'Conversation'],
    },
    { kind: 'momentReply', cause: createReplyNotification, stack: ['Moments', 'OwnMoment'] },
    { kind: 'nearby', cause: createNearbyAlert, stack: ['Pulse', 'ProfileDetail'] },
  ] as const)('on kind=$kind opens $stack', async ({ kind, cause, stack }) => {
    const { app, user, mira } = await startScenario();

    await app.restart(async () => {
      await cause(user, mira);
      app.fakes.push.respond('open', (await waitForPush(app, kind)).data);
    });

    await waitForRoute(stack[1]);
    expect(getStackRouteNames()).toEqual(stack);
  });
});

it('opens a tapped conversation above the open one', async () => {
  const { app, user, mira } = await startScenario();
  await app.navigate('Conversation', { chatId: await createChat(user, await createUser()) });
  await sendText(mira, await createChat(user, mira), 'Tea or coffee?');
  const { data } = await waitForPush(app, 'message');

  act(() => app.fakes.push.respond('open', data));

  await screen.findByText('Tea or coffee?');
  expect(getStackRouteNames()).toEqual(['Pulse', 'Conversation', 'Conversation']);
});

it('closes an open sheet, which would cover the screen of a tapped push', async () => {
  const { app, user, mira } = await startScenario();
  await createSpark(mira, user);
  const { data } = await waitForPush(app, 'sparkReceived');
  act(openMomentComposer);
  await screen.findByLabelText('Your Moment');

  act(() => app.fakes.push.respond('open', data));

  await waitForRoute('Sparks');
  expect(screen.queryByLabelText('Your Moment')).toBeNull();
});

it('opens Notifications for a tapped push with kind=unknown', async () => {
  const { app, user } = await startScenario();
  const { data } = createTestPushMessage('nearby');

  act(() => app.fakes.push.respond('open', { ...data, kind: 'unknown', recipientId: user.id }));

  await waitForRoute('Notifications');
});
