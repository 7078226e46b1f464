import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { deviceLocationSource } from './deviceLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const LAST_POSITION = { latitude: 52.5, longitude: 13.4 };
const NEW_POSITION = { latitude: 48.1, longitude: 11.6 };

function setLastPositionAge(ageMs) {
  getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
    ageMs <= maxAge ? { coords: LAST_POSITION } : null,
  );
}

afterEach(() => jest.useRealTimers());

it('prefers a new fix to a last position of 10 minutes ago', async () => {
  setLastPositionAge(10 * MINUTE_MS);
  getCurrentPositionAsync.mockResolvedValue({ coords: NEW_POSITION });

  expect(await deviceLocationSource.getPosition()).toEqual(NEW_POSITION);
});

it('returns that last position when no fix arrives', async () => {
  jest.useFakeTimers();
  setLastPositionAge(10 * MINUTE_MS);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = deviceLocationSource.getPosition();
  await jest.advanceTimersByTimeAsync(9 * SECOND_MS);

  expect(await position).toEqual(LAST_POSITION);
});

it('rejects when the fix fails and the last position is an hour old', async () => {
  setLastPositionAge(60 * MINUTE_MS);
  getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable.'));

  await expect(deviceLocationSource.getPosition()).rejects.toThrow('unavailable');
});
