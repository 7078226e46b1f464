import { MINUTE_MS, SPARK_LIFETIME_MS } from '@nearlight/common';
import { getProfiles } from '@nearlight/server/src/profile/collections';
import { getSparks } from '@nearlight/server/src/sparks/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createSpark, getSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { declineOutbox } from '../../services/sparks/declineSpark';
import { receivedSparkList, sentSparkList, SPARK_PAGE_SIZE } from '../../services/sparks/sparkLists';
import { sparkOutbox } from '../../services/sparks/sparkOutbox';
import { submitSpark } from '../../services/sparks/submitSpark';

describe('the inbox', () => {
  const createSender = (displayName: string) => createUser({ profile: { displayName }, wallet: { ultraBalance: 1 } });

  async function openInbox(user, buttonName = 'Sparks') {
    const app = await renderApp({ user });
    await pressButton(buttonName);
    return app;
  }

  it('pins an Ultra Spark above a newer Spark', async () => {
    const user = await createUser();
    await createSpark(await createSender('Priya'), user, { ultraMessage: '{{name}} $t(key) <script>' });
    await createSpark(await createSender('Theo'), user);

    await openInbox(user, 'Sparks, 2 new');

    await screen.findByText(/^Theo, /);
    expect(screen.getAllByText(/^(Priya|Theo), /).map((name) => name.props.children.split(',')[0])).toEqual([
      'Priya',
      'Theo',
    ]);
    expect(screen.getByText('“{{name}} $t(key) <script>”')).toBeOnTheScreen();
  });

  it('says which Moment a Spark is about', async () => {
    const user = await createUser();
    const moment = await seedMoment(user);
    await createSpark(await createSender('Theo'), user, { momentId: moment.id });

    await openInbox(user, 'Sparks, 1 new');

    await screen.findByText('About your Moment');
    expect(screen.getByText(moment.text)).toBeOnTheScreen();
  });

  it('opens the chat on accept, also when the Moment has been deleted', async () => {
    const user = await createUser();
    const moment = await seedMoment(user);
    await createSpark(await createSender('Theo'), user, { momentId: moment.id });
    await callFunction('deleteMoment', user, { momentId: moment.id });
    await openInbox(user, 'Sparks, 1 new');

    await pressButton('Accept');

    await waitForRoute('Conversation');
    expect(screen.queryByText(moment.text)).toBeNull();
  });

  it("shows the user's reply on the Spark that answers it", async () => {
    const [user, tom] = await Promise.all([createUser(), createSender('Tom')]);
    const moment = await seedMoment(tom);
    const reply = await seedReply(moment, user);
    await createSpark(tom, user, { momentId: moment.id });

    await openInbox(user, 'Sparks, 1 new');

    await screen.findByText('Tom answered your reply');
    expect(screen.getByText(moment.text)).toBeOnTheScreen();
    expect(screen.getByText(reply.text)).toBeOnTheScreen();
  });

  it("shows the sender's bio, intention, shared interests and score", async () => {
    const profile = { bio: 'Lasagne for six.', intentions: ['chat'], interests: ['hiking', 'books', 'coffee'] };
    const [user, sender] = await Promise.all([createUser({ profile }), createUser({ profile })]);
    await createSpark(sender, user, { band: 1 });

    await openInbox(user, 'Sparks, 1 new');

    await screen.findByText('Lasagne for six.');
    expect(screen.getByText('Hiking')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^View .* profile$/ }).props.accessibilityHint).toMatch(/Chat, .*100/);
  });

  describe('Decline', () => {
    async function pressDecline() {
      const user = await createUser();
      const sparkId = await createSpark(await createSender('Theo'), user);
      const app = await openInbox(user, 'Sparks, 1 new');
      await screen.findByText(/^Theo, /);
      await pressButton('Decline');
      return { app, sparkId };
    }

    it('removes the Spark and names its sender before the server is told', async () => {
      const { app } = await pressDecline();

      await screen.findByText('No Sparks waiting');
      expect(screen.getByText('Declined Theo’s Spark')).toBeOnTheScreen();
      expect(app.network.getRequests('declineSpark')).toEqual([]);
    });

    it('is taken back by Undo', async () => {
      await pressDecline();

      await pressButton('Undo');

      await screen.findByRole('button', { name: 'Accept' });
      expect(declineOutbox.useStore.getState().entries).toEqual([]);
    });

    it('is taken back by a Spark to its sender', async () => {
      const { app, sparkId } = await pressDecline();
      const { fromId } = await getSpark(sparkId);
      await app.goOffline();

      act(() => submitSpark({ userId: fromId, source: 'pulse', band: 1 }));

      expect(declineOutbox.useStore.getState().entries).toEqual([]);
    });

    it('reaches the server after Undo has passed, across a restart too', async () => {
      const { app, sparkId } = await pressDecline();

      await app.restart();

      await waitFor(async () => expect(await getSpark(sparkId)).toMatchObject({ state: 'declined' }));
    });
  });

  it('drops a rejected Spark once a chat with its recipient opens', async () => {
    const [user, theo] = await Promise.all([createUser({ wallet: { dailyUsed: 5 } }), createSender('Theo')]);
    await renderApp({ user });
    act(() => submitSpark({ userId: theo.id, source: 'pulse', band: 1 }));
    await waitForRoute('Store');

    await createChat(user, theo);

    await waitFor(() => expect(sparkOutbox.useStore.getState().entries).toEqual([]));
  });

  it('shows a lock on Send Spark when no Spark is left', async () => {
    const [user, theo] = await Promise.all([createUser({ wallet: { dailyUsed: 5 } }), createSender('Theo')]);
    const app = await renderApp({ user });

    await app.navigate('ProfileDetail', { userId: theo.id, source: 'pulse', band: 1 });

    const button = await screen.findByRole('button', { name: 'Send Spark' });
    await waitFor(() => expect(within(button).UNSAFE_queryAllByProps({ name: 'lock-closed' })).not.toEqual([]));
  });

  it('offers an Ultra Spark, with its price, after a Spark was rejected', async () => {
    const [user, theo] = await Promise.all([createUser({ wallet: { dailyUsed: 5 } }), createSender('Theo')]);
    const app = await renderApp({ user });
    await app.navigate('ProfileDetail', { userId: theo.id, source: 'pulse', band: 1 });
    await pressButton('Send Spark');
    await waitForRoute('Store');
    await pressButton('Close');
    await screen.findByRole('button', { name: 'Get Sparks' });

    await pressButton('Ultra Spark');

    expect(await screen.findByText(/\d.* for one Ultra Spark$/)).toBeOnTheScreen();
  });

  it('explains a Spark on the first visit only', async () => {
    await openInbox(await createUser());
    await screen.findByText('A Spark says “I’d like to talk”');

    await pressButton('Back');
    await pressButton('Sparks');

    await screen.findByText('No Sparks waiting');
    expect(screen.queryByText('A Spark says “I’d like to talk”')).toBeNull();
  });

  it('omits the Spark of a hidden profile when the listener delivers it again', async () => {
    const [user, sender] = await Promise.all([createUser(), createSender('Theo')]);
    await createSpark(sender, user);
    await getProfiles(database).doc(sender.id).update({ moderationState: 'hidden' });
    const app = await renderApp({ user });
    await app.navigate('Sparks');
    await screen.findByText('No Sparks waiting');

    await app.restart();
    await waitFor(() => expect(receivedSparkList.useStore.getState().isRefreshing).toBe(false));
    await app.navigate('Sparks');

    expect(await screen.findByText('No Sparks waiting')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const user = await createUser();
    const spark = await getSpark(await createSpark(user, await createSender('Theo')));
    const batch = database.batch();
    for (const id of Array.from({ length: SPARK_PAGE_SIZE }, () => randomUUID())) {
      batch.set(getSparks(database).doc(id), { ...spark, id, state: 'expired' });
    }
    await batch.commit();
    await openInbox(user);
    fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

    fireEvent(await screen.findByTestId('spark-list'), 'endReached');

    await waitFor(() => expect(sentSparkList.useStore.getState().items).toHaveLength(SPARK_PAGE_SIZE + 1));
  });

  it('lists a Spark once while its response is lost', async () => {
    const [user, recipient] = await Promise.all([createUser(), createSender('Theo')]);
    const app = await renderApp({ user });
    app.network.failRequests('sendSpark', 'dropResponse');
    await app.navigate('ProfileDetail', { userId: recipient.id, source: 'pulse', band: 1 });
    await pressButton('Send Spark');
    await app.navigate('Sparks');

    fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

    await screen.findByText('Waiting');
    expect(screen.getAllByRole('button', { name: 'View Theo’s profile' })).toHaveLength(1);
  });

  it('shows the status of each sent Spark, and an expiry before the job has run', async () => {
    const user = await createUser();
    const [accepting, declining, ...silent] = await Promise.all(['Ada', 'Ben', 'Cy', 'Di'].map(createSender));
    await createSpark(user, silent[0], {}, { now: Date.now() - SPARK_LIFETIME_MS - MINUTE_MS });
    await createSpark(user, silent[1]);
    await callFunction('acceptSpark', accepting, { sparkId: await createSpark(user, accepting) });
    await callFunction('declineSpark', declining, { sparkId: await createSpark(user, declining) });
    await openInbox(user);

    fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

    for (const status of ['Waiting', 'Accepted', 'Declined', 'Expired']) await screen.findByText(status);
  });
});
