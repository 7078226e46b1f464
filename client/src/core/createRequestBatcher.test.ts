import { createRequestBatcher } from './createRequestBatcher';

const RESPONSE_DELAY_MS = 100;

function createBatcher(maxBatchSize = 10) {
  const batches = [];
  const batcher = createRequestBatcher(maxBatchSize, (keys) => {
    batches.push(keys);
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
  });
  return { ...batcher, batches };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('sends the distinct keys of one tick in batches of maxBatchSize', async () => {
  const { fetchKey, batches } = createBatcher(2);

  for (const key of ['a', 'b', 'a', 'c']) fetchKey(key);
  await jest.runAllTimersAsync();

  expect(batches).toEqual([['a', 'b'], ['c']]);
});

it('sends no second request for a key that is in flight', async () => {
  const { fetchKey, batches } = createBatcher();
  fetchKey('a');
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

  fetchKey('a');
  await jest.runAllTimersAsync();

  expect(batches).toEqual([['a']]);
});

it('sends one more request for a key that changes while it is in flight', async () => {
  const { fetchKey, refetchKey, batches } = createBatcher();
  fetchKey('a');
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

  refetchKey('a');
  refetchKey('a');
  await jest.runAllTimersAsync();

  expect(batches).toEqual([['a'], ['a']]);
});
