import type { User } from '@nearlight/common';
import { getUsers } from '@nearlight/server/src/account/collections';
import { getMoments } from '@nearlight/server/src/moments/collections';
import { getProfiles } from '@nearlight/server/src/profile/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser, getWallet } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAuthStore } from '../src/core/authStore';
import { signOut } from '../src/services/account/signOut';
import { useSparkOverlayStore } from '../src/stores/sparks/sparkOverlayStore';
import { createSparkSteps, type SparkPath, type SparkScenario } from './sparkScenario';
import { pressButton, waitForRoute } from './steps';

async function expectNoSpark(sender: User) {
  expect(await listSentSparks(sender)).toEqual([]);
}

/** Declares one test for each outcome of a Spark that is sent by `path`. */
export function describeSparkOutcomes(path: SparkPath): void {
  const { startScenario, sendDuring, writeUltraSpark } = createSparkSteps(path);

  it('sent: confirms with the Sparks left, and carries the Moment', async () => {
    const { sender, recipient, moment, activateControl } = await startScenario();

    activateControl();

    await screen.findByText('Spark sent to Mira · 4 left today');
    expect(await listSentSparks(sender)).toMatchObject([{ toId: recipient.id, momentId: moment.id, state: 'pending' }]);
  });

  it('sent: plays the burst', async () => {
    const { activateControl } = await startScenario();
    const burstKinds = new Set();
    const unsubscribe = useSparkOverlayStore.subscribe(({ burst }) => burstKinds.add(burst?.kind));

    activateControl();

    await waitFor(() => expect(burstKinds).toContain('sent'));
    unsubscribe();
  });

  it('allowance used: spends the pack', async () => {
    const { activateControl } = await startScenario({ wallet: { dailyUsed: 5, packBalance: 3 } });

    activateControl();

    await screen.findByText('Spark sent to Mira · 2 left in your pack');
  });

  it('acceptance 1: with none left, the Store opens and no Spark is created', async () => {
    const { sender, activateControl } = await startScenario({ wallet: { dailyUsed: 5 } });

    activateControl();

    await screen.findByRole('heading', { name: 'Store' });
    await expectNoSpark(sender);
  });

  it('none left: the Spark can be finished after a purchase', async () => {
    const { sender, moment, activateControl } = await startScenario({ wallet: { dailyUsed: 5 } });
    activateControl();

    await pressButton(/^Buy 5 Sparks/);
    await pressButton('Send Spark to Mira');

    await screen.findByText('Spark sent to Mira · 4 left in your pack');
    expect(await listSentSparks(sender)).toMatchObject([{ momentId: moment.id }]);
  });

  it('Ultra Spark: carries its message', async () => {
    const { sender, moment } = await writeUltraSpark('Brave enough. Which jetty?');

    await screen.findByText('Ultra Spark sent to Mira · 1 left');
    expect(await listSentSparks(sender)).toMatchObject([
      { ultra: true, message: 'Brave enough. Which jetty?', momentId: moment.id },
    ]);
  });

  it('Ultra Spark: a blocked message is rejected and stays in the sheet', async () => {
    const { sender } = await writeUltraSpark(`You ${BLOCKED_WORD}`);

    await screen.findAllByText("This content can't be posted");
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(`You ${BLOCKED_WORD}`);
    await expectNoSpark(sender);
  });

  it('already pending: says so and costs nothing more', async () => {
    const { sender } = await sendDuring(({ sender, recipient }) => createSpark(sender, recipient));

    await screen.findByText('Your Spark to Mira is already waiting');
    expect(await getWallet(sender.id)).toMatchObject({ dailyUsed: 1 });
  });

  it('they had already sparked: the chat opens for free', async () => {
    const { sender } = await sendDuring(({ sender, recipient }) => createSpark(recipient, sender));

    await screen.findByText('You both sent a Spark. Say hello!');
    await waitForRoute('Conversation');
    expect(await getWallet(sender.id)).toMatchObject({ dailyUsed: 0 });
  });

  it('chat already open: opens it', async () => {
    const { sender } = await sendDuring(({ sender, recipient }) => createChat(sender, recipient));

    await screen.findByText('You two already have a chat');
    await waitForRoute('Conversation');
    await expectNoSpark(sender);
  });

  it('cooldown: names the time to wait', async () => {
    const { sender } = await sendDuring(async ({ sender, recipient }) =>
      callFunction('declineSpark', recipient, { sparkId: await createSpark(sender, recipient) }),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/7 days until you can send another/);
    expect(await listSentSparks(sender)).toMatchObject([{ state: 'declined' }]);
  });

  it('verified-only: explains the rejection', async () => {
    const { sender } = await sendDuring(({ recipient }) =>
      getProfiles(database).doc(recipient.id).update({ verifiedOnlySparks: true }),
    );

    await screen.findByText('This person takes Sparks from verified members only.');
    await expectNoSpark(sender);
  });

  it.each<[string, (scenario: SparkScenario) => Promise<unknown>]>([
    ['blocked', ({ sender, recipient }) => callFunction('blockUser', recipient, { userId: sender.id })],
    ['suspended', ({ recipient }) => getUsers(database).doc(recipient.id).update({ status: 'suspended' })],
    ['deleted', ({ recipient }) => callFunction('deleteAccount', recipient, { confirmation: 'DELETE' })],
  ])('%s since: shows the userUnavailable text and costs nothing', async (_, change) => {
    const { sender } = await sendDuring(change);

    await screen.findByRole('alert');
    expect(await screen.findAllByText("This person isn't available")).toHaveLength(1);
    expect(await getWallet(sender.id)).toMatchObject({ dailyUsed: 0 });
  });

  it('Moment deleted since: sends the Spark without it', async () => {
    const { sender } = await sendDuring(({ moment }) => getMoments(database).doc(moment.id).delete());

    await screen.findByText(/^Spark sent to Mira .* The Moment has gone/);
    expect(await listSentSparks(sender)).toMatchObject([{ momentId: null }]);
  });

  it('offline: queues visibly, and sends once on reconnect', async () => {
    const { app, sender, activateControl } = await startScenario();
    await app.goOffline();
    activateControl();
    await screen.findByText('Your Spark to Mira goes out when you’re back online');

    await app.goOnline();

    await screen.findByText('Spark sent to Mira · 4 left today');
    expect(await listSentSparks(sender)).toHaveLength(1);
  });

  it('offline with none left: opens the Store instead of promising delivery', async () => {
    const { app, activateControl } = await startScenario({ wallet: { dailyUsed: 5 } });
    await app.goOffline();

    activateControl();

    await screen.findByRole('heading', { name: 'Store' });
    expect(screen.queryByText(/goes out when you’re back online/)).toBeNull();
  });

  it('offline: shows a later rejection', async () => {
    const { app, sender, recipient, activateControl } = await startScenario();
    await app.goOffline();
    activateControl();
    await screen.findByText(/goes out when you’re back online/);
    await getProfiles(database).doc(recipient.id).update({ verifiedOnlySparks: true });

    await app.goOnline();

    await screen.findByText(/^Your Spark to Mira wasn’t sent\. This person takes Sparks from verified members only/);
    await expectNoSpark(sender);
  });

  it('signed in as someone else: a queued Spark is sent from neither account', async () => {
    const { app, sender, activateControl } = await startScenario();
    const otherUser = await createUser();
    const stopFailures = app.network.failRequests('sendSpark');
    activateControl();
    await waitFor(() => expect(app.network.getRequests('sendSpark')).not.toEqual([]));

    await signOut();
    await waitFor(() => expect(useAuthStore.getState().userId).toBeNull());
    stopFailures();
    await app.signIn(otherUser);
    await pressButton('Sparks');
    fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

    await screen.findByText('Make the first move');
    await expectNoSpark(sender);
    await expectNoSpark(otherUser);
  });

  it('a double tap sends one request', async () => {
    const { app, activateControl } = await startScenario();

    activateControl();
    activateControl();

    await screen.findByText('Spark sent to Mira · 4 left today');
    expect(app.network.getRequests('sendSpark')).toHaveLength(1);
  });
}
