import { ApiError } from '@nearlight/common';
import { createStore } from 'zustand';
import { NetworkError } from './apiErrors';
import { startOutboxProcessor } from './outboxProcessor';

/** Each id is its order key followed by a number, such as "a1". */
function startProcessor(ids: string[], send: jest.Mock, getHoldMs?: () => number) {
  const entries = ids.map((id) => ({ id, payload: id, createdAt: 0, failedAttemptCount: 0, rejection: null }));
  const store = createStore(() => ({ entries }));
  const processor = startOutboxProcessor(store, { send, getHoldMs, getOrderKey: (payload: string) => payload[0] });
  return { store, processor, getSentIds: () => send.mock.calls.map(([{ id }]) => id) };
}

const failOnce = (error: Error) => jest.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);
const RATE_LIMIT_ERROR = new ApiError('rateLimited', '', { retryAfterMs: 45_000 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds later entries of a key until the failed one is sent', async () => {
  const { getSentIds } = startProcessor(['a1', 'a2'], failOnce(new NetworkError()));

  await jest.runAllTimersAsync();

  expect(getSentIds()).toEqual(['a1', 'a1', 'a2']);
});

it('sends entries of another key meanwhile', async () => {
  const { store } = startProcessor(['a1', 'b1'], failOnce(new NetworkError()));

  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().entries).toMatchObject([{ id: 'a1', failedAttemptCount: 1 }]);
});

it('doubles the delay after each failure, up to 30 s', async () => {
  const attemptTimes = [];
  const send = jest.fn(() => {
    attemptTimes.push(Date.now());
    return Promise.reject(new NetworkError());
  });
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);

  startProcessor(['a1'], send);
  await jest.advanceTimersByTimeAsync(91_000);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  randomSpy.mockRestore();
});

it('waits for the delay that a rate limit names', async () => {
  const { processor, getSentIds } = startProcessor(['a1'], failOnce(RATE_LIMIT_ERROR));

  await jest.advanceTimersByTimeAsync(44_999);
  processor.skipBackoff();
  expect(getSentIds()).toEqual(['a1']);

  await jest.advanceTimersByTimeAsync(1);
  expect(getSentIds()).toEqual(['a1', 'a1']);
});

it('retries at once when the backoff is skipped', async () => {
  const { processor, getSentIds } = startProcessor(['a1'], failOnce(new NetworkError()));
  await jest.advanceTimersByTimeAsync(0);

  processor.skipBackoff();

  expect(getSentIds()).toEqual(['a1', 'a1']);
});

it('keeps a rejected entry, and sends the next one', async () => {
  const { store } = startProcessor(['a1', 'a2'], failOnce(new ApiError('contentBlocked', '')));

  await jest.runAllTimersAsync();

  expect(store.getState().entries).toMatchObject([{ id: 'a1', rejection: { reason: 'contentBlocked' } }]);
});

it('retries an entry after an internal server error', async () => {
  const { getSentIds } = startProcessor(['a1'], failOnce(new ApiError('internal', '')));

  await jest.runAllTimersAsync();

  expect(getSentIds()).toEqual(['a1', 'a1']);
});

it('neither sends nor changes the store after it is stopped', async () => {
  const { store, processor, getSentIds } = startProcessor(['a1', 'a2'], jest.fn().mockResolvedValue(undefined));

  processor.stop();
  await jest.runAllTimersAsync();

  expect([getSentIds(), store.getState().entries.length]).toEqual([['a1'], 2]);
});

it('sends a held entry when its hold ends, and not at a resume', async () => {
  const { processor, getSentIds } = startProcessor(['a1'], jest.fn(), () => 5000);

  processor.skipBackoff();
  await jest.advanceTimersByTimeAsync(4999);
  expect(getSentIds()).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(getSentIds()).toEqual(['a1']);
});

describe('flush', () => {
  it('sends a held entry at once', async () => {
    const { store, processor } = startProcessor(['a1'], jest.fn(), () => 5000);

    await processor.flush();

    expect(store.getState().entries).toEqual([]);
  });

  it('retries a failed entry, and waits for those behind it', async () => {
    const { store, processor } = startProcessor(['a1', 'a2'], failOnce(new NetworkError()));
    await jest.advanceTimersByTimeAsync(0);

    await processor.flush();

    expect(store.getState().entries).toEqual([]);
  });

  it('resolves when an entry fails again', async () => {
    const { store, processor } = startProcessor(['a1'], jest.fn().mockRejectedValue(new NetworkError()));

    await processor.flush();

    expect(store.getState().entries).toMatchObject([{ id: 'a1' }]);
  });
});
