import type { User, Verification, VerificationChallenge, VerificationMethod } from '@nearlight/common';
import { getUsers } from '../src/account/collections';
import { createInitialVerification, getVerifications } from '../src/verification/collections';
import { callFunction } from './context';
import { database } from './database';
import { createPoseFrame } from './faceFixtures';
import { uploadBytes } from './media';

async function uploadFrames(user: User, { poses }: VerificationChallenge): Promise<string[]> {
  const frameKeys: string[] = [];
  for (const pose of poses) frameKeys.push(await uploadBytes(user, 'verification', await createPoseFrame(pose)));
  return frameKeys;
}

/** Starts a challenge and uploads frames that follow it. Returns the request for submitVerification. */
export async function prepareSubmission(user: User, method: VerificationMethod = 'selfie') {
  const { challenge } = await callFunction('startVerification', user, { method });
  return { challengeId: challenge.id, frameKeys: await uploadFrames(user, challenge), depthGrid: null };
}

export async function seedFailedVerification(user: User, overrides: Partial<Verification> = {}): Promise<void> {
  await getUsers(database).doc(user.id).update({ verificationState: 'failed' });
  await getVerifications(database)
    .doc(user.id)
    .set({ ...createInitialVerification(user.id), submittedChallengeId: user.id, failure: 'blurred', ...overrides });
}

export async function getVerification(userId: string): Promise<Verification | undefined> {
  return (await getVerifications(database).doc(userId).get()).data();
}
