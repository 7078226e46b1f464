import { ApiError, getEffectiveSettings, type PaidSettings, type Profile, type User } from '@nearlight/common';
import type { Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../account/collections';
import { getDocumentsById } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getHiddenUserIds } from '../moderation/hiddenUsers';
import { getProfiles } from './collections';

export interface Account {
  user: User;
  profile: Profile;
  /** The paid settings that apply now. Use these, not the profile's stored ones. */
  settings: PaidSettings;
}

/** Returns the active accounts with a published profile, by id and in the order of `userIds`. Costs 2 reads an id. */
export async function getActiveAccounts(
  { database, now }: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<Map<string, Account>> {
  const uniqueIds = [...new Set(userIds)];
  const [users, profiles] = await Promise.all([
    getDocumentsById(transaction, getUsers(database), uniqueIds),
    getDocumentsById(transaction, getProfiles(database), uniqueIds),
  ]);
  const accounts = new Map<string, Account>();
  for (const [userId, user] of users) {
    const profile = profiles.get(userId);
    if (user.status !== 'active' || profile === undefined || profile.moderationState === 'hidden') continue;
    accounts.set(userId, { user, profile, settings: getEffectiveSettings(profile, user, now) });
  }
  return accounts;
}

/** Returns the active accounts that no block or unmatch hides from the viewer. Costs 1 read more. */
export async function getAvailableAccounts(
  context: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userIds: string[],
): Promise<Map<string, Account>> {
  const [accounts, hiddenUserIds] = await Promise.all([
    getActiveAccounts(context, transaction, userIds),
    getHiddenUserIds(context, transaction, viewerId),
  ]);
  for (const hiddenUserId of hiddenUserIds) accounts.delete(hiddenUserId);
  return accounts;
}

/** Throws the same `userUnavailable` error whatever the cause. */
export async function requireAvailableAccount(
  context: ServerContext,
  transaction: Transaction,
  viewerId: string,
  userId: string,
): Promise<Account> {
  const account = (await getAvailableAccounts(context, transaction, viewerId, [userId])).get(userId);
  if (account === undefined) throw new ApiError('userUnavailable', `User ${userId} is unavailable.`);
  return account;
}
