import { MINUTE_MS } from '@nearlight/common';
import { createDepthGrid } from '@nearlight/common/test/depthGrids';
import { createTestAdapters } from '../../test/adapters';
import { callFunction, createPublicContext } from '../../test/context';
import { database } from '../../test/database';
import { createUser, getUser } from '../../test/users';
import { getVerification, prepareSubmission, seedFailedVerification } from '../../test/verification';
import { purgeExpiredMedia } from '../media/deleteMedia';
import { failStuckChecks, STUCK_CHECK_AGE_MS } from './failStuckChecks';
import { CHALLENGE_LIFETIME_MS } from './startVerification';

let user;

beforeEach(async () => {
  user = await createUser();
});

function submitWithCheck(request, checkFace, options = {}) {
  return callFunction('submitVerification', user, request, { adapters: createTestAdapters({ checkFace }), ...options });
}

/** Starts a submission, and resolves once its check is running. */
async function startPausedCheck(request) {
  let finishCheck, signalStart;
  const hasStarted = new Promise((resolve) => (signalStart = resolve));
  const response = submitWithCheck(request, () => {
    signalStart();
    return new Promise((resolve) => (finishCheck = resolve));
  });
  await hasStarted;
  return (failure) => {
    finishCheck(failure);
    return response;
  };
}

async function countMediaDocuments() {
  const snapshots = await Promise.all(['media', 'mediaObjects'].map((name) => database.collection(name).get()));
  return snapshots.map(({ size }) => size);
}

async function passCheck() {
  return null;
}

async function failCheck() {
  return 'blurred';
}

async function crashCheck() {
  throw new Error('The model failed.');
}

describe('submitVerification', () => {
  it('verifies a user whose uploaded frames pass the real check', async () => {
    await callFunction('submitVerification', user, await prepareSubmission(user));

    expect(await getUser(user.id)).toMatchObject({ verified: true, verificationState: 'verified' });
  });

  it('fails frames that are out of order in the real check', async () => {
    const request = await prepareSubmission(user);
    const [first, second, ...rest] = request.frameKeys;

    const { verification } = await callFunction('submitVerification', user, {
      ...request,
      frameKeys: [second, first, ...rest],
    });

    expect(verification.failure).toBe('wrongPose');
  });

  it('fails a flat depth grid in the real check', async () => {
    const request = { ...(await prepareSubmission(user, 'depth')), depthGrid: createDepthGrid(() => 0) };

    expect((await callFunction('submitVerification', user, request)).verification.failure).toBe('noDepthRelief');
  });

  it('uses the selfie alone for every check after one failed depth check', async () => {
    const depthRequest = { ...(await prepareSubmission(user, 'depth')), depthGrid: createDepthGrid(() => 0) };
    await submitWithCheck(depthRequest, async () => 'noDepthRelief');
    await submitWithCheck(await prepareSubmission(user, 'depth'), failCheck);

    const { challenge } = await callFunction('startVerification', user, { method: 'depth' });

    expect(challenge.method).toBe('selfie');
  });

  it('requires a depth grid for a depth challenge', async () => {
    await expect(submitWithCheck(await prepareSubmission(user, 'depth'), passCheck)).rejects.toMatchObject({
      reason: 'invalidRequest',
      details: { field: 'depthGrid' },
    });
  });

  it('is pending while the check runs', async () => {
    const finishCheck = await startPausedCheck(await prepareSubmission(user));

    expect((await getUser(user.id)).verificationState).toBe('pending');
    await finishCheck(null);
  });

  it('stores the reason of a failure', async () => {
    await submitWithCheck(await prepareSubmission(user), failCheck);

    expect(await getUser(user.id)).toMatchObject({ verified: false, verificationState: 'failed' });
    expect((await getVerification(user.id)).failure).toBe('blurred');
  });

  it.each([passCheck, failCheck, crashCheck])('leaves no frame after %p', async (checkFace) => {
    const request = await prepareSubmission(user);
    expect(await countMediaDocuments()).toEqual([4, 4]);

    await submitWithCheck(request, checkFace);

    expect(await countMediaDocuments()).toEqual([0, 0]);
  });

  it('runs no second check for a submitted challenge', async () => {
    const request = await prepareSubmission(user);
    await submitWithCheck(request, failCheck);

    const { verification } = await submitWithCheck(request, passCheck);

    expect(verification.failure).toBe('blurred');
  });

  it('rejects a challenge that a newer one replaced', async () => {
    const request = await prepareSubmission(user);
    await callFunction('startVerification', user, { method: 'selfie' });

    await expect(submitWithCheck(request, passCheck)).rejects.toMatchObject({ reason: 'challengeExpired' });
  });

  it('rejects an expired challenge', async () => {
    const request = await prepareSubmission(user);

    await expect(
      submitWithCheck(request, passCheck, { now: Date.now() + CHALLENGE_LIFETIME_MS }),
    ).rejects.toMatchObject({
      reason: 'challengeExpired',
    });
  });

  it("rejects another user's challenge", async () => {
    const request = await prepareSubmission(await createUser());

    await expect(submitWithCheck(request, passCheck)).rejects.toMatchObject({ reason: 'challengeExpired' });
  });

  it("does not check another user's frames", async () => {
    const { frameKeys } = await prepareSubmission(await createUser());

    const { verification } = await submitWithCheck({ ...(await prepareSubmission(user)), frameKeys }, passCheck);

    expect(verification.failure).toBe('interrupted');
  });

  it('counts each check after the first as a retry', async () => {
    await submitWithCheck(await prepareSubmission(user), failCheck);
    await submitWithCheck(await prepareSubmission(user), failCheck);

    expect((await getVerification(user.id)).retryTimes).toHaveLength(1);
  });

  it('does not count a retry whose check crashed', async () => {
    await seedFailedVerification(user);

    await submitWithCheck(await prepareSubmission(user), crashCheck);

    expect(await getVerification(user.id)).toMatchObject({ failure: 'interrupted', retryTimes: [] });
  });

  it('stores no result for an account that was deleted during the check', async () => {
    const finishCheck = await startPausedCheck(await prepareSubmission(user));
    await callFunction('deleteAccount', user, { confirmation: 'DELETE' });

    await finishCheck(null);

    expect(await getVerification(user.id)).toBeUndefined();
    expect((await getUser(user.id)).verified).toBe(false);
  });
});

describe('cleanup', () => {
  it('fails a stuck check and deletes its frames', async () => {
    await startPausedCheck(await prepareSubmission(user));

    await failStuckChecks(createPublicContext({ now: Date.now() + STUCK_CHECK_AGE_MS }));

    expect((await getUser(user.id)).verificationState).toBe('failed');
    expect(await countMediaDocuments()).toEqual([0, 0]);
  });

  it('leaves a running check alone', async () => {
    const finishCheck = await startPausedCheck(await prepareSubmission(user));

    await failStuckChecks(createPublicContext());
    await finishCheck(null);

    expect((await getUser(user.id)).verified).toBe(true);
  });

  it('deletes frames that were never submitted after 5 minutes', async () => {
    await prepareSubmission(user);

    await purgeExpiredMedia(createPublicContext({ now: Date.now() + 5 * MINUTE_MS }));

    expect(await countMediaDocuments()).toEqual([0, 0]);
  });
});
