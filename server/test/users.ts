import {
  DAY_MS,
  DEFAULT_DATING_ANSWERS,
  DEFAULT_PAID_SETTINGS,
  type Profile,
  type User,
  type Wallet,
} from '@nearlight/common';
import { randomUUID } from 'node:crypto';
import { getUsers } from '../src/account/collections';
import { createInitialUser, createInitialWallet } from '../src/account/createAccount';
import { getProfiles } from '../src/profile/collections';
import { getWallets } from '../src/sparks/collections';
import { database } from './database';

export interface UserOptions extends Partial<User> {
  /** Null stores no profile, as during onboarding. */
  profile?: Partial<Profile> | null;
  wallet?: Partial<Wallet>;
}

/** Returns an active user. A paid `tier` renews in 30 days, or ends at a given tierExpiresAt. */
export function buildUser(overrides: Partial<User> = {}): User {
  const now = Date.now();
  const isPaid = (overrides.tier ?? 'free') !== 'free';
  return {
    ...createInitialUser(overrides.id ?? randomUUID(), 'Europe/Berlin', now),
    status: 'active',
    birthDate: '1996-05-17',
    termsAcceptedAt: now,
    tierExpiresAt: isPaid ? now + 30 * DAY_MS : null,
    tierWillRenew: isPaid && overrides.tierExpiresAt === undefined,
    verificationState: overrides.verified ? 'verified' : 'none',
    ...overrides,
  };
}

export function buildProfile(userId: string, overrides?: Partial<Profile> | null): Profile {
  return {
    ...DEFAULT_PAID_SETTINGS,
    ...DEFAULT_DATING_ANSWERS,
    wasAskedDatingQuestions: true,
    userId,
    displayName: 'Sam',
    bio: 'Early swimmer, late reader.',
    interests: ['hiking', 'books', 'coffee'],
    intentions: ['friendship'],
    languages: ['en'],
    moderationState: 'ok',
    ...overrides,
  };
}

/** Stores the result of buildUser, with a profile and a wallet. */
export async function createUser({ profile = {}, wallet, ...overrides }: UserOptions = {}): Promise<User> {
  const user = buildUser(overrides);
  const batch = database.batch();
  batch.set(getUsers(database).doc(user.id), user);
  batch.set(getWallets(database).doc(user.id), {
    ...createInitialWallet(user.id),
    dailyResetAt: Date.now() + DAY_MS,
    ...wallet,
  });
  if (profile !== null) batch.set(getProfiles(database).doc(user.id), buildProfile(user.id, profile));
  await batch.commit();
  return user;
}

export function createNamedUser(displayName: string, options: UserOptions = {}): Promise<User> {
  return createUser({ ...options, profile: { displayName, ...options.profile } });
}

export function createOnboardingUser(overrides: UserOptions = {}): Promise<User> {
  return createUser({ status: 'onboarding', birthDate: null, termsAcceptedAt: null, profile: null, ...overrides });
}

export async function getUser(userId: string): Promise<User | undefined> {
  return (await getUsers(database).doc(userId).get()).data();
}

export async function getProfile(userId: string): Promise<Profile | undefined> {
  return (await getProfiles(database).doc(userId).get()).data();
}

export async function getWallet(userId: string): Promise<Wallet | undefined> {
  return (await getWallets(database).doc(userId).get()).data();
}
