import { createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { enforceRateLimit, getRateLimits, purgeRateLimits } from './rateLimit';

const RATE_LIMIT = { name: 'test', limit: 2, windowMs: 1000 };

function recordUseAt(now, subject = 'subject') {
  return enforceRateLimit(createPublicContext({ now }), RATE_LIMIT, subject);
}

beforeEach(async () => {
  await recordUseAt(0);
  await recordUseAt(600);
});

it('rejects a use past the limit and names the delay', async () => {
  await expect(recordUseAt(900)).rejects.toMatchObject({ reason: 'rateLimited', details: { retryAfterMs: 100 } });
});

it('allows a use once the oldest has left the window', async () => {
  await expect(recordUseAt(1000)).resolves.toBeUndefined();
});

it('counts each subject separately', async () => {
  await expect(recordUseAt(900, 'otherSubject')).resolves.toBeUndefined();
});

it('purges a record once its window has passed', async () => {
  await purgeRateLimits(createPublicContext({ now: 1600 }));

  expect((await getRateLimits(database).get()).size).toBe(0);
});
