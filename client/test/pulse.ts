import { getCellId } from '@nearlight/common';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { createNearbyUser, type NearbyUserOptions } from '@nearlight/server/test/presence';
import { createUser } from '@nearlight/server/test/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pulseList } from '../src/services/pulse/pulseList';
import { renderApp } from './renderApp';

/** The viewer's position, new for each test. */
export let position;

beforeEach(() => {
  // Off the cell's centre, so that the position cannot be derived from the cell.
  position = offsetPosition(createRandomPosition(), 0.3, -0.2);
});

export function createNeighbour(displayName: string, distanceKm = 0, options: NearbyUserOptions = {}) {
  const cell = getCellId(offsetPosition(position, 0, distanceKm));
  return createNearbyUser({ cell, ...options, profile: { displayName, ...options.profile } });
}

export async function openPulse(userOptions = {}, prepare?) {
  const user = await createUser(userOptions);
  return { user, ...(await renderApp({ user, position, prepare })) };
}

const createCardPattern = (name: string) => new RegExp(`^${name}, \\d+\\.`);
export const findCard = (name: string) => screen.findByLabelText(createCardPattern(name));
export const queryCard = (name: string) => screen.queryByLabelText(createCardPattern(name));

export function listCardNames(): string[] {
  return screen.getAllByLabelText(createCardPattern('\\w+')).map((card) => card.props.accessibilityLabel.split(',')[0]);
}

export function waitUntilLoaded() {
  return waitFor(() =>
    expect(pulseList.useStore.getState()).toMatchObject({ query: expect.anything(), isRefreshing: false, error: null }),
  );
}

export function pullToRefresh() {
  act(() => screen.getByTestId('pulse-list').props.refreshControl.props.onRefresh());
}
