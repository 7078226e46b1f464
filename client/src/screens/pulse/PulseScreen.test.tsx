import { getCellId, HOUR_MS, PULSE_PAGE_SIZE, type NearbyCard } from '@nearlight/common';
import { callFunction } from '@nearlight/server/test/context';
import { seedMoment } from '@nearlight/server/test/moments';
import { offsetPosition } from '@nearlight/server/test/positions';
import { getPresence } from '@nearlight/server/test/presence';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FlatList, Linking } from 'react-native';
import { CELL_PATTERN, findCoordinates, getReceivedText, getSentText } from '../../../test/privacy';
import {
  createNeighbour,
  findCard,
  listCardNames,
  openPulse,
  position,
  pullToRefresh,
  waitUntilLoaded,
} from '../../../test/pulse';
import { pressButton, runAccessibilityAction } from '../../../test/steps';
import * as topInterestsModule from '../../components/shared/TopInterests';
import { navigationRef } from '../../navigation/navigationRef';
import { storeFeed, pulseList } from '../../services/pulse/pulseList';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { usePulseStore } from '../../stores/pulse/pulseStore';

afterEach(() => jest.restoreAllMocks());

it('offers report and block to a screen reader as an action of the card', async () => {
  await createNeighbour('Mira');
  await openPulse();

  runAccessibilityAction(await findCard('Mira'), 'Report or block Mira');

  expect(await screen.findByText('Block Mira')).toBeOnTheScreen();
});

describe('location privacy', () => {
  it('acceptance 4: a user 3 km away reads "under 5 km", and no coordinates are sent or stored', async () => {
    const neighbour = await createNeighbour('Mira', 3);
    const app = await openPulse();

    expect(await findCard('Mira')).toHaveTextContent(/under 5 km/);
    await waitFor(() => expect(app.network.getRequests('sendHeartbeat')).not.toEqual([]));

    const sentText = getSentText(app.network.exchanges);
    const storedText = JSON.stringify(await app.readStorage());
    const receivedText = getReceivedText(app.network.exchanges);
    expect(sentText).toContain(getCellId(position));
    expect(findCoordinates(sentText, position)).toEqual([]);
    expect(storedText).toContain(neighbour.id);
    expect(findCoordinates(storedText, position)).toEqual([]);
    expect(receivedText).toContain(neighbour.id);
    expect(receivedText).not.toMatch(CELL_PATTERN);
  });

  it('sends nothing for movement inside a cell, and the new cell on leaving it', async () => {
    const { fakes, network, user } = await openPulse();
    await waitUntilLoaded();
    await waitFor(() => expect(network.getRequests('sendHeartbeat')).toHaveLength(1));
    const nextPosition = offsetPosition(position, 0, 3);
    const listState = pulseList.useStore.getState();
    const locationState = useLocationStore.getState();

    act(() => fakes.locationSource.setState({ position: offsetPosition(position, -0.6) }));
    expect(useLocationStore.getState()).toEqual(locationState);
    expect(pulseList.useStore.getState()).toBe(listState);
    act(() => fakes.locationSource.setState({ position: nextPosition }));

    await waitFor(() => expect(network.getRequests('sendHeartbeat')).toHaveLength(2));
    await waitFor(() => expect(network.getRequests('refreshPulse')).toHaveLength(2));
    const expectedCells = [position, nextPosition].map(getCellId);
    expect(network.getRequests('refreshPulse').map(({ cell }) => cell)).toEqual(expectedCells);
    await waitFor(async () => expect(await getPresence(user.id)).toMatchObject({ cell: expectedCells[1] }));
  });
});

describe('the list', () => {
  it('sorts by score, whatever the band', async () => {
    await createNeighbour('Far', 15);
    await createNeighbour('Weak', 3, { profile: { interests: ['film', 'art', 'wine'] } });
    await createNeighbour('Strong', 3);
    await openPulse();
    await findCard('Far');
    expect(listCardNames()).toEqual(['Strong', 'Far', 'Weak']);
  });

  it('marks only a recently active user as online', async () => {
    await createNeighbour('Mira');
    await createNeighbour('Jonas', 0, { presence: { updatedAt: Date.now() - HOUR_MS } });
    await openPulse();
    expect(await findCard('Mira')).toHaveAccessibleName(/Online/);
    expect(await findCard('Jonas')).not.toHaveAccessibleName(/Online/);
  });

  it('opens a profile from the radar with its band', async () => {
    const { id } = await createNeighbour('Mira', 7);
    await openPulse();
    await pressButton('Mira on the radar, under 10 km');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { userId: id, band: 10, source: 'pulse' } });
  });

  it('shows an arrival without a refresh', async () => {
    const { network } = await openPulse();
    await screen.findByText('Nobody nearby right now');

    const arrival = await createUser({ profile: { displayName: 'Mira' } });
    await callFunction('sendHeartbeat', arrival, { cell: getCellId(position) });

    expect(await findCard('Mira')).toBeOnTheScreen();
    expect(network.getRequests('refreshPulse')).toHaveLength(1);
  });

  it('loads the next page, and keeps it through a refresh', async () => {
    await Promise.all(Array.from({ length: PULSE_PAGE_SIZE + 2 }, () => createNeighbour('Sam')));
    const { network } = await openPulse();
    await pressButton('Show more people');
    await screen.findByText('That’s everyone nearby for now.');

    pullToRefresh();

    await waitFor(() => expect(network.getRequests('getPulsePage')).toHaveLength(2));
    await waitUntilLoaded();
    expect(pulseList.useStore.getState().items).toHaveLength(PULSE_PAGE_SIZE + 2);
  });

  it.each([
    [2, '2 people within 25 km'],
    [PULSE_PAGE_SIZE + 2, '30+ people within 25 km'],
  ])('counts %d users as "%s"', async (userCount, expectedText) => {
    await Promise.all(Array.from({ length: userCount }, () => createNeighbour('Sam')));
    await openPulse();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the bio on the card', async () => {
    await createNeighbour('Mira', 0, { profile: { bio: 'Cold lakes.\n\nOld maps.' } });
    await openPulse();
    expect(await findCard('Mira')).toHaveTextContent(/Cold lakes\. Old maps\./);
  });

  it('scrolls to the top when its tab is pressed again', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await openPulse();

    fireEvent.press(await screen.findByRole('tab', { name: 'Pulse' }));

    await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
  });

  it('renders one row for one new card in a list of 500', async () => {
    const renderRow = jest.spyOn(topInterestsModule, 'TopInterests');
    await createNeighbour('Sam', 3);
    await openPulse();
    await waitUntilLoaded();
    const { feed } = usePulseStore.getState();
    const createCard = (fields: Partial<NearbyCard> = {}) => ({ ...feed.cards[0], userId: randomUUID(), ...fields });
    const cards = Array.from({ length: 500 }, () => createCard());
    const deliverCards = (newCards: NearbyCard[]) =>
      act(() => storeFeed(JSON.parse(JSON.stringify({ ...feed, refreshedAt: feed.refreshedAt + 1, cards: newCards }))));
    deliverCards(cards);
    renderRow.mockClear();

    deliverCards([...cards, createCard({ displayName: 'Mira', band: 1 })]);

    expect(await findCard('Mira')).toBeOnTheScreen();
    expect(renderRow).toHaveBeenCalledTimes(1);
  });
});

describe('a quiet Pulse', () => {
  it.each([
    [4, true],
    [5, false],
  ])('with %d cards, offers nearby alerts: %p', async (cardCount, isOffered) => {
    await Promise.all(Array.from({ length: cardCount }, () => createNeighbour('Sam')));
    await openPulse();

    await screen.findByText(/^That’s everyone/);

    expect(screen.queryByRole('switch', { name: 'Nearby alerts' }) !== null).toBe(isOffered);
  });

  it('continues with the Moment of a user who is not in the list', async () => {
    const author = await createUser();
    await seedMoment(author, { cell: getCellId(position), text: 'Run tonight at 7' });

    await openPulse();

    expect(await screen.findByText('Run tonight at 7')).toBeOnTheScreen();
  });

  it('explains a Spark on the first profile, although a nearby Moment has the explanation further down', async () => {
    await createNeighbour('Mira');
    await seedMoment(await createUser(), { cell: getCellId(position), text: 'Run tonight at 7' });
    await openPulse();
    await screen.findByText('Run tonight at 7');

    fireEvent.press(await findCard('Mira'));

    await screen.findByRole('button', { name: 'Send Spark' });
    expect(screen.getByText('A Spark says “I’d like to talk”')).toBeOnTheScreen();
  });

  it('turns nearby alerts on', async () => {
    await openPulse();

    fireEvent.press(await screen.findByRole('switch', { name: 'Nearby alerts' }));

    expect(await screen.findByRole('switch', { name: 'Nearby alerts', checked: true })).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  it('shows the saved list at launch, before any response', async () => {
    await createNeighbour('Mira');
    const app = await openPulse();
    await waitUntilLoaded();
    await app.restart(() => app.network.holdRequests('refreshPulse'));
    expect(await findCard('Mira')).toBeOnTheScreen();
  });

  it('marks the saved list as stale offline, and shows nobody as online', async () => {
    await createNeighbour('Mira');
    const app = await openPulse();
    await waitUntilLoaded();

    await app.restart(() => void app.goOffline());

    expect(await screen.findByText('Last updated just now')).toBeOnTheScreen();
    expect(await findCard('Mira')).not.toHaveAccessibleName(/Online/);
  });

  it('offers a retry after a failed search', async () => {
    await createNeighbour('Mira');
    let stopFailing;
    await openPulse({}, ({ network }) => (stopFailing = network.failRequests('refreshPulse')));
    await screen.findByText('That didn’t load');
    stopFailing();
    await pressButton('Try again');
    expect(await findCard('Mira')).toBeOnTheScreen();
  });
});

describe('without a location', () => {
  const openWithLocation = (state) => openPulse({}, ({ fakes }) => fakes.locationSource.setState(state));

  it('asks for permission, and then searches', async () => {
    await createNeighbour('Mira');
    await openWithLocation({ permission: 'requestable' });
    await pressButton('Continue');
    expect(await findCard('Mira')).toBeOnTheScreen();
  });

  it('lets a retry switch network location on', async () => {
    await openWithLocation({ isEnabled: false, networkPosition: position });
    await screen.findByText('Location is switched off');
    await pressButton('Try again');
    expect(await screen.findByText('Nobody nearby right now')).toBeOnTheScreen();
  });

  it('opens Settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openWithLocation({ permission: 'denied' });
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('locks Pulse and schedules the withdrawal of the cell when permission is revoked later', async () => {
    const app = await openPulse();
    await waitUntilLoaded();

    app.moveToBackground();
    app.fakes.locationSource.setState({ permission: 'denied' });
    app.moveToForeground();

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await getPresence(app.user.id)).toMatchObject({ withdrawsAt: expect.any(Number) }),
    );
  });

  it.each([
    ['Location is switched off', { isEnabled: false }],
    ['We can’t find your area', { position: null }],
  ])('explains "%s" and recovers on a retry', async (title, state) => {
    const { fakes } = await openWithLocation(state);
    await screen.findByText(title);
    fakes.locationSource.setState({ isEnabled: true, position });
    await pressButton('Try again');
    expect(await screen.findByText('Nobody nearby right now')).toBeOnTheScreen();
  });
});
