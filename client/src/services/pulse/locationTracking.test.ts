import { CELL_CHANGES_PER_HOUR, getCellId, HOUR_MS, MIN_CELL_CHANGE_INTERVAL_MS, MINUTE_MS } from '@nearlight/common';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { updateLocation } from './locationTracking';

let mockReportPosition;

/** Consecutive steps are in different cells. */
const mockGetPosition = (step: number) => ({ latitude: 50 + step * 0.03, longitude: 10 });

jest.mock('../services', () => ({
  getServices: () => ({
    locationSource: {
      isEnabled: async () => true,
      getPermission: async () => 'granted',
      getPosition: async () => mockGetPosition(0),
      async watchPosition(onPosition) {
        mockReportPosition = onPosition;
        return () => {};
      },
    },
  }),
}));

const moveToStep = (step: number) => mockReportPosition(mockGetPosition(step));

beforeEach(async () => {
  jest.useFakeTimers();
  useLocationStore.setState(useLocationStore.getInitialState());
  await updateLocation();
});

afterEach(() => jest.useRealTimers());

it('applies the first change of cell at once', () => {
  moveToStep(1);

  expect(useLocationStore.getState().cell).toBe(getCellId(mockGetPosition(1)));
});

it('applies the latest cell once the interval has passed', () => {
  [1, 2, 3].forEach(moveToStep);

  jest.advanceTimersByTime(MIN_CELL_CHANGE_INTERVAL_MS);

  expect(useLocationStore.getState().cell).toBe(getCellId(mockGetPosition(3)));
});

it('stays below the hourly limit when the cell changes every minute', () => {
  const cells = new Set();

  for (let step = 1; step <= HOUR_MS / MINUTE_MS; step++) {
    moveToStep(step);
    jest.advanceTimersByTime(MINUTE_MS);
    cells.add(useLocationStore.getState().cell);
  }

  expect(cells.size).toBeLessThan(CELL_CHANGES_PER_HOUR);
});
