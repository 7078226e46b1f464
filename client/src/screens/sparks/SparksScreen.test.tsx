import { MINUTE_MS, SPARK_LIFETIME_MS } from '@nearlight/common';
import { getProfiles } from '@nearlight/server/src/profile/collections';
import { getSparks } from '@nearlight/server/src/sparks/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { seedMoment } from '@nearlight/server/test/moments';
import { createSpark, getSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { receivedSparkList, sentSparkList, SPARK_PAGE_SIZE } from '../../services/sparks/sparkLists';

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

  it('removes a declined Spark', async () => {
    const user = await createUser();
    await createSpark(await createSender('Theo'), user);
    await openInbox(user, 'Sparks, 1 new');

    await pressButton('Decline');

    await screen.findByText('No Sparks waiting');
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
