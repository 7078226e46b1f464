import { MINUTE_MS } from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { callableDefinitions, callFunction } from '../../test/context';
import { createCallLimiter, DEFAULT_CALLS_PER_MINUTE } from './callLimiter';

function createExhaustedLimiter() {
  const callLimiter = createCallLimiter('sendHeartbeat', 2);
  callLimiter.countCall('first', 0);
  callLimiter.countCall('first', 0);
  return callLimiter;
}

it('rejects a call above the limit, and names the delay until the next minute', () => {
  expect(() => createExhaustedLimiter().countCall('first', 1000)).toThrow(
    expect.objectContaining({ reason: 'rateLimited', details: { limit: 2, retryAfterMs: MINUTE_MS - 1000 } }),
  );
});

it('counts each subject separately', () => {
  expect(() => createExhaustedLimiter().countCall('second', 0)).not.toThrow();
});

it('accepts calls again in the next minute', () => {
  expect(() => createExhaustedLimiter().countCall('first', MINUTE_MS)).not.toThrow();
});

it('limits every callable', async () => {
  // These calls have no valid session or requestId, so they end before any read.
  const options = { now: Date.now(), signInProvider: 'anonymous', requestId: '' };
  const caller = { id: randomUUID() };
  const unlimitedNames = [];

  for (const { name } of callableDefinitions) {
    const calls = Array.from({ length: DEFAULT_CALLS_PER_MINUTE + 1 }, () => callFunction(name, caller, {}, options));
    const lastResult = (await Promise.allSettled(calls)).at(-1);
    if (lastResult.reason?.reason !== 'rateLimited') unlimitedNames.push(name);
  }

  expect(unlimitedNames).toEqual([]);
});
