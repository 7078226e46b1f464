import { FREE_PLAN, type User, type Wallet } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getWallets } from '../sparks/collections';
import { getUsers, type SparkUsage } from './collections';

export function createInitialUser(userId: string, timeZone: string, now: number): User {
  return {
    id: userId,
    authSubject: userId,
    status: 'onboarding',
    birthDate: null,
    isBirthDateProvisional: false,
    timeZone,
    ...FREE_PLAN,
    fallbackPlan: null,
    verified: false,
    verificationState: 'none',
    suspensionReason: null,
    termsAcceptedAt: null,
    createdAt: now,
    deletedAt: null,
  };
}

export function createInitialWallet(userId: string): Wallet {
  return { userId, dailyUsed: 0, dailyResetAt: 0, packBalance: 0, ultraBalance: 0 };
}

export function createAccount(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
  fields: Partial<User> & Pick<User, 'timeZone'>,
  sparkUsage?: SparkUsage,
): void {
  transaction.create(getUsers(database).doc(userId), { ...createInitialUser(userId, fields.timeZone, now), ...fields });
  transaction.create(getWallets(database).doc(userId), { ...createInitialWallet(userId), ...sparkUsage });
}
