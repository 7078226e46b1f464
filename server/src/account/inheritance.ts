import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { getEmailAccounts } from '../auth/collections';
import { processEachDocument } from '../core/batches';
import type { ServerContext } from '../core/context';
import { readPages } from '../moderation/hiddenUserPages';
import { prepareMutualHiding } from '../moderation/hiddenUsers';
import { inheritBlocks } from '../moderation/inheritedBlocks';
import { getPairReference, getPairs, getWallets, type Pair } from '../sparks/collections';
import { createPairWithCooldown, getSenderCooldown } from '../sparks/cooldowns';
import { prepareCooldownDismissal } from '../sparks/prepareCooldownDismissal';
import { getAccountDeletions, getUsers, type AccountDeletion, type SparkUsage } from './collections';

/** Returns what the next account of the address inherits from documents that the deletion erases at once. */
export async function readInheritedState(
  { database, now }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Pick<AccountDeletion, 'sparkUsage' | 'unmatches'>> {
  const [wallet, pages] = await Promise.all([
    transaction.get(getWallets(database).doc(userId)),
    readPages(database, transaction, userId),
  ]);
  const { dailyUsed = 0, dailyResetAt = 0 } = wallet.data() ?? {};
  const unmatches = [...pages.values()]
    .flatMap(({ entries }) => entries)
    .flatMap(({ initiatorId, expiresAt }) =>
      initiatorId !== userId && expiresAt !== null && expiresAt > now ? [{ initiatorId, expiresAt }] : [],
    );
  return { sparkUsage: { dailyUsed, dailyResetAt }, unmatches };
}

export async function readInheritedSparkUsage(
  { database }: ServerContext,
  transaction: Transaction,
  formerUserId: string,
): Promise<SparkUsage | undefined> {
  return (await transaction.get(getAccountDeletions(database).doc(formerUserId))).data()?.sparkUsage;
}

function queryPairs({ database }: ServerContext, userId: string) {
  return getPairs(database).where('userIds', 'array-contains', userId);
}

/** Returns the other user of the pair and the cooldown of `senderId` toward them, or null without a cooldown. */
async function readCooldown(
  { now }: ServerContext,
  transaction: Transaction,
  reference: DocumentReference<Pair>,
  senderId: string,
) {
  const pair = (await transaction.get(reference)).data();
  const recipientId = pair?.userIds.find((userId) => userId !== senderId);
  const cooldown = pair && getSenderCooldown(pair, senderId, now);
  return recipientId && cooldown ? { recipientId, cooldown } : null;
}

/** A deletion step: of the user's pairs, only the user's cooldowns remain. */
export function reducePairsToCooldowns(context: ServerContext, userId: string): Promise<void> {
  return processEachDocument(queryPairs(context, userId), ({ ref }) =>
    context.database.runTransaction(async (transaction) => {
      const remainder = await readCooldown(context, transaction, ref, userId);
      if (remainder === null) transaction.delete(ref);
      else transaction.set(ref, createPairWithCooldown(userId, remainder.recipientId, remainder.cooldown));
    }),
  );
}

async function moveCooldowns(context: ServerContext, formerUserId: string, userId: string): Promise<void> {
  const { database } = context;
  // One at a time, because each transaction writes the dismissals of userId.
  for (const { ref } of (await queryPairs(context, formerUserId).get()).docs) {
    await database.runTransaction(async (transaction) => {
      const remainder = await readCooldown(context, transaction, ref, formerUserId);
      if (remainder === null) return;
      const { recipientId, cooldown } = remainder;
      const pair = createPairWithCooldown(userId, recipientId, cooldown);
      const omitFromPulse = await prepareCooldownDismissal(context, transaction, pair, {
        fromId: userId,
        toId: recipientId,
      });
      omitFromPulse();
      transaction.set(getPairReference(database, userId, recipientId), pair);
      transaction.delete(ref);
    });
  }
}

/** Stores an unmatch of the deleted `userId`, for the next account of its address. Writes only. */
export function addInheritedUnmatch(
  { database }: ServerContext,
  transaction: Transaction,
  userId: string,
  unmatch: AccountDeletion['unmatches'][number],
): void {
  transaction.update(getAccountDeletions(database).doc(userId), { unmatches: FieldValue.arrayUnion(unmatch) });
}

async function moveUnmatches(context: ServerContext, formerUserId: string, userId: string): Promise<void> {
  const { database } = context;
  const deletionReference = getAccountDeletions(database).doc(formerUserId);
  for (const unmatch of (await deletionReference.get()).data()?.unmatches ?? []) {
    await database.runTransaction(async (transaction) => {
      const [initiator, hideUsers] = await Promise.all([
        transaction.get(getUsers(database).doc(unmatch.initiatorId)),
        prepareMutualHiding(context, transaction, { ...unmatch, targetId: userId }),
      ]);
      if (initiator.exists && initiator.data()?.status !== 'deleted') hideUsers();
      transaction.update(deletionReference, { unmatches: FieldValue.arrayRemove(unmatch) });
    });
  }
}

/**
 * Moves other users' blocks, unmatches and Spark cooldowns from the deleted accounts of the address to `userId`, as long
 * as that account has never been active. Safe to repeat, and to interrupt at any point.
 */
export async function inheritFromFormerAccounts(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  if ((await getUsers(database).doc(userId).get()).data()?.termsAcceptedAt !== null) return;
  const { docs } = await getEmailAccounts(database).where('userId', '==', userId).get();
  for (const formerUserId of docs.flatMap((snapshot) => snapshot.data().formerUserIds)) {
    await inheritBlocks(context, formerUserId, userId);
    await moveUnmatches(context, formerUserId, userId);
    await moveCooldowns(context, formerUserId, userId);
  }
}
