import { DAY_MS, SPARK_COOLDOWN_MS } from '@nearlight/common';
import { getSparkStatus } from './sparkStatus';

const NOW = Date.UTC(2027, 0, 10);

function getStatusAfter(lastSentSpark: object) {
  return getSparkStatus({
    isSelf: false,
    chatId: null,
    lastSentSpark: { cooldown: 'timed', answeredAt: null, expiresAt: NOW - DAY_MS, ...lastSentSpark },
    now: NOW,
  });
}

it('has a cooldown from the expiry of a Spark that is still stored as pending', () => {
  expect(getStatusAfter({ state: 'pending' })).toEqual({
    kind: 'cooldown',
    cause: 'expired',
    endsAt: NOW - DAY_MS + SPARK_COOLDOWN_MS,
  });
});

it('is available 7 days after a decline', () => {
  expect(getStatusAfter({ state: 'declined', answeredAt: NOW - SPARK_COOLDOWN_MS })).toEqual({ kind: 'available' });
});

it('has endsAt=Infinity for cooldown=indefinite', () => {
  expect(getStatusAfter({ state: 'declined', answeredAt: 1, cooldown: 'indefinite' })).toMatchObject({
    endsAt: Infinity,
  });
});

it('is available at once for cooldown=lifted', () => {
  expect(getStatusAfter({ state: 'declined', answeredAt: NOW, cooldown: 'lifted' })).toEqual({ kind: 'available' });
});
