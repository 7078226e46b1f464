import { DAY_MS, getCellId, HOUR_MS, PULSE_PAGE_SIZE, type NearbyCard } from '@nearlight/common';
import { callFunction } from '@nearlight/server/test/context';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { createNearbyUser, getPresence, type NearbyUserOptions } from '@nearlight/server/test/presence';
import { createUser, getProfile } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { CELL_PATTERN, findCoordinates, getReceivedText, getSentText } from '../../../test/privacy';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import * as topInterestsModule from '../../components/pulse/TopInterests';
import { navigationRef } from '../../navigation/navigationRef';
import { storeFeed } from '../../services/pulse/pulseFeed';
import { useLocationStore } from '../../stores/locationStore';
import { usePulseStore } from '../../stores/pulseStore';

let position;

beforeEach(() => {
  // Off the cell's centre, so that the position cannot be derived from the cell.
  position = offsetPosition(createRandomPosition(), 0.3, -0.2);
});

afterEach(() => jest.restoreAllMocks());

function createNeighbour(displayName: string, distanceKm = 0, options: NearbyUserOptions = {}) {
  const cell = getCellId(offsetPosition(position, 0, distanceKm));
  return createNearbyUser({ cell, ...options, profile: { displayName, ...options.profile } });
}

async function openPulse(userOptions = {}, prepare?) {
  const user = await createUser(userOptions);
  return { user, ...(await renderApp({ user, position, prepare })) };
}

const createCardPattern = (name: string) => new RegExp(`^${name}, \\d+\\.`);
const findCard = (name: string) => screen.findByLabelText(createCardPattern(name));
const queryCard = (name: string) => screen.queryByLabelText(createCardPattern(name));

function listCardNames(): string[] {
  return screen.getAllByLabelText(createCardPattern('\\w+')).map((card) => card.props.accessibilityLabel.split(',')[0]);
}

function waitUntilLoaded() {
  return waitFor(() => expect(usePulseStore.getState().isSearchLoaded).toBe(true));
}

function pullToRefresh() {
  act(() => screen.getByTestId('pulse-list').props.refreshControl.props.onRefresh());
}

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
    const { nextRefreshAt } = usePulseStore.getState();
    const locationState = useLocationStore.getState();

    act(() => fakes.locationSource.setState({ position: offsetPosition(position, -0.6) }));
    expect(useLocationStore.getState()).toEqual(locationState);
    expect(usePulseStore.getState().nextRefreshAt).toBe(nextRefreshAt);
    act(() => fakes.locationSource.setState({ position: nextPosition }));

    await waitFor(() => expect(network.getRequests('sendHeartbeat')).toHaveLength(2));
    await waitFor(() => expect(network.getRequests('refreshPulse')).toHaveLength(2));
    const expectedCells = [position, nextPosition].map(getCellId);
    expect(network.getRequests('refreshPulse').map(({ cell }) => cell)).toEqual(expectedCells);
    await waitFor(async () => expect(await getPresence(user.id)).toMatchObject({ cell: expectedCells[1] }));
  });
});

describe('the list', () => {
  it('sorts by band and then by score', async () => {
    await createNeighbour('Far', 15);
    await createNeighbour('Weak', 3, { profile: { interests: ['film', 'art', 'wine'] } });
    await createNeighbour('Strong', 3);
    await openPulse();
    await findCard('Far');
    expect(listCardNames()).toEqual(['Strong', 'Weak', 'Far']);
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
    await screen.findByText('30+ people nearby');

    await pressButton('Show more people');
    await screen.findByText('32 people nearby');
    pullToRefresh();

    await waitFor(() => expect(network.getRequests('getPulsePage')).toHaveLength(2));
    expect(screen.getByText('32 people nearby')).toBeOnTheScreen();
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
    await pressButton('Allow location');
    expect(await findCard('Mira')).toBeOnTheScreen();
  });

  it('opens Settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openWithLocation({ permission: 'denied' });
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('locks Pulse and clears the cell when permission is revoked later', async () => {
    const app = await openPulse();
    await waitUntilLoaded();

    app.moveToBackground();
    app.fakes.locationSource.setState({ permission: 'denied' });
    app.moveToForeground();

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    await waitFor(async () => expect(await getPresence(app.user.id)).toMatchObject({ cell: null }));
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

describe('filters', () => {
  it('lets a Free user filter by intention', async () => {
    await createNeighbour('Mira', 0, { profile: { intentions: ['dating'] } });
    await createNeighbour('Jonas');
    const { network } = await openPulse();
    await findCard('Jonas');

    await pressButton('Filters');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dating' }));
    await pressButton('Show people');

    await waitFor(() => expect(network.getRequests('refreshPulse').at(-1).filters.intentions).toEqual(['dating']));
    expect(listCardNames()).toEqual(['Mira']);
  });

  it('opens the Store on the advanced filters for a Free user', async () => {
    await openPulse();
    await pressButton('Filters');
    await pressButton('See Plus');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Store', params: { feature: 'advancedFilters' } });
  });

  it('sends the age range of a Plus user', async () => {
    const { network } = await openPulse({ tier: 'plus' });
    await pressButton('Filters');
    fireEvent(screen.getByLabelText('From age'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await pressButton('Show people');
    await waitFor(() => expect(network.getRequests('refreshPulse').at(-1).filters).toMatchObject({ minAge: 19 }));
  });

  it('applies the minimum match on the device alone', async () => {
    await createNeighbour('Mira');
    await createNeighbour('Jonas', 15);
    const { network } = await openPulse({ tier: 'plus' });
    await findCard('Jonas');

    await pressButton('Filters');
    fireEvent.press(screen.getByRole('radio', { name: '90%+' }));
    await pressButton('Show people');

    expect(listCardNames()).toEqual(['Mira']);
    expect(network.getRequests('refreshPulse')).toHaveLength(1);
  });

  it('ignores saved advanced filters after the subscription has ended', async () => {
    await createNeighbour('Mira');
    const { network } = await openPulse({ tier: 'plus', tierExpiresAt: Date.now() - 1 });
    await waitUntilLoaded();

    act(() => usePulseStore.setState(({ filters }) => ({ filters: { ...filters, verifiedOnly: true } })));
    pullToRefresh();

    await waitFor(() => expect(network.getRequests('refreshPulse')).toHaveLength(2));
    expect(network.getRequests('refreshPulse')[1].filters.verifiedOnly).toBe(false);
    expect(queryCard('Mira')).toBeOnTheScreen();
  });
});

describe('Plus and Pro', () => {
  it.each([
    ['free', false],
    ['plus', true],
  ])('for a %s viewer, a 100%% match has the gold frame: %p', async (tier, isGold) => {
    await createNeighbour('Mira');
    await openPulse({ tier });
    expect((await findCard('Mira')).props.accessibilityLabel.includes('A rare match')).toBe(isGold);
  });

  it('acceptance 6: a verified-only Pro user disables the Spark button for an unverified viewer', async () => {
    const target = await createNeighbour('Mira', 0, { tier: 'pro' });
    await callFunction('updatePaidSettings', target, { verifiedOnlySparks: true });
    await openPulse();

    fireEvent.press(await findCard('Mira'));

    expect(await screen.findByText(/takes Sparks only from verified profiles/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send Spark' })).toBeDisabled();
  });

  it("acceptance 7: a Pro user who toggles Invisible is absent from another user's refresh", async () => {
    const other = await createNeighbour('Jonas');
    const refreshAsOther = async () =>
      (await callFunction('refreshPulse', other, { cell: getCellId(position) })).userIds;
    const { user } = await openPulse({ tier: 'pro' });
    await waitUntilLoaded();
    expect(await refreshAsOther()).toEqual([user.id]);

    await pressButton('Go invisible');
    await screen.findByText('You’re invisible');

    expect(await refreshAsOther()).toEqual([]);
  });

  it('opens the Store on Invisible for a Plus user', async () => {
    await openPulse({ tier: 'plus' });
    await pressButton('Go invisible');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Store', params: { feature: 'invisible' } });
  });

  it.each([
    [2, false, /^Invisible ends on/],
    [4, false, 'You’re invisible'],
    [2, true, 'You’re invisible'],
  ])('with %d days of Pro left and tierWillRenew=%p, shows %s', async (dayCount, tierWillRenew, expectedText) => {
    const tierExpiresAt = Date.now() + dayCount * DAY_MS;
    await openPulse({ tier: 'pro', tierExpiresAt, tierWillRenew, profile: { invisible: true } });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  describe('in Settings', () => {
    async function openSettings(tier: string, prepare?) {
      const app = await openPulse({ tier }, prepare);
      await screen.findByRole('button', { name: 'Filters' });
      app.navigate('Settings');
      return app;
    }

    it('stores a switch', async () => {
      const { user } = await openSettings('pro');
      fireEvent.press(await screen.findByRole('switch', { name: 'Appear offline' }));
      await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ appearOffline: true }));
    });

    it('turns a switch back, with the cause, when saving fails', async () => {
      await openSettings('pro', ({ network }) => network.failRequests('updatePaidSettings'));
      fireEvent.press(await screen.findByRole('switch', { name: 'Invisible' }));
      await screen.findByText(/^No connection/);
      expect(screen.getByRole('switch', { name: 'Invisible' })).not.toBeChecked();
    });

    it('stores a profile colour', async () => {
      const { user } = await openSettings('plus');
      await pressButton(/^Profile colour/);
      fireEvent.press(screen.getByRole('radio', { name: 'Lagoon' }));
      await pressButton('Use this colour');
      await waitFor(async () => expect(await getProfile(user.id)).toMatchObject({ colour: 'lagoon' }));
    });

    it('opens the Store from a locked row', async () => {
      await openSettings('free');
      await pressButton('Verified Sparks only');
      expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { feature: 'verifiedOnlySparks' } });
    });
  });
});
