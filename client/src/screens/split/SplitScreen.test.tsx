import { DEFAULT_PULSE_FILTERS, getCellId, MAX_CARDS_PER_REQUEST } from '@nearlight/common';
import { getUsers } from '@nearlight/server/src/account/collections';
import { getSplitPickReference } from '@nearlight/server/src/split/collections';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createNearbyUsers } from '@nearlight/server/test/presence';
import { createSpark } from '@nearlight/server/test/sparks';
import { seedSplitUnlocks } from '@nearlight/server/test/split';
import { createUser, getWallet } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { splitPairList } from '../../services/split/splitPairs';
import { pulseList } from '../../services/pulse/pulseList';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { updatePulseFilters } from '../../stores/pulse/pulseStore';

async function openSplit(names = ['Jonas', 'Amara'], neighbourOptions = {}) {
  const position = createRandomPosition();
  const neighbours = await createNearbyUsers(names.length, (index) => ({
    cell: getCellId(position),
    ...neighbourOptions,
    profile: { displayName: names[index], ...neighbourOptions.profile },
  }));
  const user = await createUser();
  const app = await renderApp({ user, position });
  await screen.findByRole('button', { name: 'Filters' });
  app.navigate('Tabs', { screen: 'Split' });
  const getPickCount = async () =>
    (await getSplitPickReference(database, user.id, neighbours[0].id).get()).data()?.count;
  return { ...app, user, neighbours, getPickCount };
}

const findCard = (name: string) => screen.findByLabelText(new RegExp(`^Pick ${name},`));

/** Resolves when the next pair has replaced the card. */
async function pickUser(name: string) {
  const card = await findCard(name);
  fireEvent.press(card);
  await waitFor(() => expect(card).not.toBeOnTheScreen());
}

it('acceptance 5: the third pick unlocks the Spark, which uses the allowance', async () => {
  const { user } = await openSplit();
  await pickUser('Jonas');
  await pickUser('Jonas');
  expect(await findCard('Jonas')).toHaveTextContent(/2\/3/);
  expect(screen.queryByText('Spark')).toBeNull();

  await pickUser('Jonas');

  expect(await screen.findByText('3/3 · unlocked')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Spark'));
  await waitFor(async () => expect(await getWallet(user.id)).toMatchObject({ dailyUsed: 1 }));
});

it('sends the band that the card showed with the Spark', async () => {
  const { network } = await openSplit();
  for (let index = 0; index < 3; index++) await pickUser('Jonas');
  act(() => pulseList.removeItems(() => true));

  fireEvent.press(await screen.findByText('Spark'));

  await waitFor(() => expect(network.getRequests('sendSpark')).toMatchObject([{ source: 'split', band: 1 }]));
});

it('announces no unlock for a user who accepts only verified senders', async () => {
  await openSplit(['Jonas', 'Amara'], { tier: 'pro', profile: { verifiedOnlySparks: true } });

  for (let index = 0; index < 3; index++) await pickUser('Jonas');

  expect(await screen.findByText(/Get verified to unlock yours/)).toBeOnTheScreen();
  expect(screen.queryByText('3/3 · unlocked')).toBeNull();
});

it('applies the filters of Pulse', async () => {
  await openSplit();
  await findCard('Jonas');

  act(() => updatePulseFilters({ ...DEFAULT_PULSE_FILTERS, intentions: ['dating'] }));

  expect(await screen.findByText('Fewer than two people fit your Pulse filters.')).toBeOnTheScreen();
});

it('drops the loaded pairs of a user who is sent a Spark', async () => {
  const { user, neighbours } = await openSplit();
  await findCard('Jonas');

  await createSpark(user, neighbours[0]);

  expect(await screen.findByText('Split takes two')).toBeOnTheScreen();
});

it('shows the next pair without waiting for the network', async () => {
  const { network } = await openSplit();
  await findCard('Jonas');
  network.holdRequests('recordSplitPick');
  network.holdRequests('getSplitPairs');

  await pickUser('Jonas');

  expect(await findCard('Jonas')).toHaveTextContent(/1\/3/);
});

it('counts a double tap once', async () => {
  await openSplit();
  fireEvent.press(await findCard('Jonas'));
  await pickUser('Jonas');
  expect(await findCard('Jonas')).toHaveTextContent(/1\/3/);
});

it('omits a blocked user from a batch that arrives before the block is stored', async () => {
  const { network } = await openSplit();
  network.holdRequests('blockUser');
  await pressButton('Report or block Jonas');
  await pressButton('Block Jonas');

  await pressButton('Block');

  expect(await screen.findByText('Split takes two')).toBeOnTheScreen();
});

it('skips through more than one batch without recording a pick', async () => {
  const { network } = await openSplit();
  for (let index = 0; index < 6; index++) fireEvent.press(await screen.findByText('Skip this pair'));
  expect(await findCard('Jonas')).toHaveTextContent(/0\/3/);
  expect(network.getRequests('recordSplitPick')).toEqual([]);
});

it('shows the pairs of the new cell when the cell changes while a batch is loading', async () => {
  const { network } = await openSplit();
  await findCard('Jonas');
  const cell = getCellId(createRandomPosition());
  await createNearbyUsers(2, (index) => ({ cell, profile: { displayName: ['Lena', 'Theo'][index] } }));
  const releaseRequests = network.holdRequests('getSplitPairs');
  for (let index = 0; index < 2; index++) fireEvent.press(await screen.findByText('Skip this pair'));
  await waitFor(() => expect(network.getRequests('getSplitPairs')).toHaveLength(2));

  act(() => useLocationStore.setState({ cell }));
  releaseRequests();

  expect(await findCard('Lena')).toBeOnTheScreen();
});

it('sends a pick made offline after a restart', async () => {
  const app = await openSplit();
  await findCard('Jonas');
  app.goOffline();
  await pickUser('Jonas');

  await app.restart(app.goOnline);

  await waitFor(async () => expect(await app.getPickCount()).toBe(1));
});

it('drops the pairs of a user who has become unavailable', async () => {
  const { user, neighbours } = await openSplit();
  await findCard('Jonas');
  await callFunction('blockUser', neighbours[0], { userId: user.id });

  await pickUser('Jonas');

  expect(await screen.findByText('Split takes two')).toBeOnTheScreen();
  expect(splitPairList.useStore.getState().items).toEqual([]);
});

it('explains a Spark above the first unlock', async () => {
  const user = await createUser();
  await seedSplitUnlocks(user, 1);
  const app = await renderApp({ user });

  await app.navigate('Tabs', { screen: 'Split' });

  expect(await screen.findByText('A Spark says “I’d like to talk”')).toBeOnTheScreen();
});

it('loads earlier unlocks a page at a time', async () => {
  const user = await createUser();
  await seedSplitUnlocks(user, MAX_CARDS_PER_REQUEST + 1);
  const app = await renderApp({ user });
  await app.navigate('Tabs', { screen: 'Split' });

  fireEvent.press(await screen.findByText('Show earlier picks'));

  await screen.findByText('Member 1');
  expect(screen.getAllByText('3/3 · unlocked')).toHaveLength(MAX_CARDS_PER_REQUEST + 1);
});

it('drops the pairs of a user who became unavailable in the background, without a pick', async () => {
  const { neighbours, moveToBackground, moveToForeground } = await openSplit();
  await findCard('Jonas');
  await moveToBackground();
  // No listener reports this change, so only the check at resume can notice it.
  await getUsers(database).doc(neighbours[0].id).update({ status: 'suspended' });

  await moveToForeground();

  expect(await screen.findByText('Split takes two')).toBeOnTheScreen();
});

it('explains that it takes two people', async () => {
  await openSplit(['Jonas']);
  expect(await screen.findByText('Split takes two')).toBeOnTheScreen();
});

it('offers report and block on both cards', async () => {
  await openSplit();
  await findCard('Jonas');
  expect(screen.getAllByRole('button', { name: /^Report or block (Jonas|Amara)$/ })).toHaveLength(2);
});
