import { verificationSchema, type Verification } from '@nearlight/common';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { openCollection } from '../core/collections';
import type { RequestContext } from '../core/context';

export function getVerifications(database: Firestore) {
  return openCollection(database, 'verifications', verificationSchema);
}

export function createInitialVerification(userId: string): Verification {
  return {
    userId,
    challenge: null,
    submittedChallengeId: null,
    pendingSince: null,
    failure: null,
    hasDepthCheckFailed: false,
    retryTimes: [],
  };
}

export async function readVerification(
  { database, userId }: RequestContext,
  transaction: Transaction,
): Promise<Verification> {
  return (await transaction.get(getVerifications(database).doc(userId))).data() ?? createInitialVerification(userId);
}
