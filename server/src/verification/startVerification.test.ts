import { DAY_MS, HOUR_MS } from '@nearlight/common';
import { callFunction } from '../../test/context';
import { createUser } from '../../test/users';
import { seedFailedVerification } from '../../test/verification';
import { createRandomPoses } from './startVerification';

async function startChallenge(user, options = {}) {
  return (await callFunction('startVerification', user, { method: 'selfie' }, options)).challenge;
}

describe('createRandomPoses', () => {
  it('yields the six sequences that start at the front and hold both turns', () => {
    const sequences = new Set(Array.from({ length: 500 }, () => createRandomPoses().join(' ')));

    expect([...sequences].toSorted()).toEqual([
      'front left front right',
      'front left right front',
      'front left right left',
      'front right front left',
      'front right left front',
      'front right left right',
    ]);
  });
});

describe('startVerification', () => {
  it('keeps the poses until a challenge is submitted', async () => {
    const user = await createUser();
    const sequences = new Set();

    for (let index = 0; index < 8; index++) sequences.add((await startChallenge(user)).poses.join());

    expect(sequences.size).toBe(1);
  });

  it('rejects a verified user', async () => {
    await expect(startChallenge(await createUser({ verified: true }))).rejects.toMatchObject({
      reason: 'alreadyVerified',
    });
  });

  it('rejects while a check is pending', async () => {
    const user = await createUser({ verificationState: 'pending' });

    await expect(startChallenge(user)).rejects.toMatchObject({ reason: 'verificationPending' });
  });

  describe('after five retries', () => {
    const firstRetryTime = Date.now() - 5 * HOUR_MS;
    let user;

    beforeEach(async () => {
      user = await createUser();
      await seedFailedVerification(user, {
        retryTimes: [0, 1, 2, 3, 4].map((hour) => firstRetryTime + hour * HOUR_MS),
      });
    });

    it('rejects a sixth and says when the next is possible', async () => {
      await expect(startChallenge(user, { now: firstRetryTime + 20 * HOUR_MS })).rejects.toMatchObject({
        reason: 'verificationRetriesUsed',
        details: { limit: 5, retryAfterMs: 4 * HOUR_MS },
      });
    });

    it('allows another 24 hours after the first', async () => {
      expect((await startChallenge(user, { now: firstRetryTime + DAY_MS })).poses).toHaveLength(4);
    });
  });
});
