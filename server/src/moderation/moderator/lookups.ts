import {
  SAFETY_LIST_PAGE_SIZE,
  type ApiResponse,
  type ModeratedUser,
  type ParsedRequest,
  type User,
} from '@nearlight/common';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { getUsers } from '../../account/collections';
import { getAge } from '../../account/getAge';
import { readLatestAccount } from '../../account/readLatestAccount';
import { createEmailIdentity } from '../../auth/emailIdentity';
import { readMailbox } from '../../auth/mailbox';
import { getDocumentsById } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { runReadOnlyTransaction } from '../../core/transactions';
import { createMediaUnavailableError, getMedia, isMediaAvailable } from '../../media/collections';
import { createMediaPath } from '../../media/mediaUrl';
import { getProfiles } from '../../profile/collections';
import { getHiddenContent } from '../collections';
import { getPendingContent } from '../pendingContent';

async function readModeratedUsers(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
): Promise<ModeratedUser[]> {
  const { database, now } = context;
  const [users, profiles] = await Promise.all([
    getDocumentsById(transaction, getUsers(database), userIds),
    getDocumentsById(transaction, getProfiles(database), userIds),
  ]);

  /** The suspension of a deleted account is stored on the account that its address has started since. */
  async function readSuspensionReason(user: User): Promise<string | null> {
    if (user.status !== 'deleted') return user.suspensionReason;
    return (await readLatestAccount(context, transaction, user.id))?.suspensionReason ?? null;
  }

  return Promise.all(
    [...users.values()].map(async (user) => {
      const { id, status, verified, createdAt } = user;
      const { displayName = null, bio = null, interests = [] } = profiles.get(id) ?? {};
      const suspensionReason = await readSuspensionReason(user);
      return { id, displayName, bio, interests, age: getAge(user, now), status, suspensionReason, verified, createdAt };
    }),
  );
}

export function getModeratedUsers(
  context: ServerContext,
  { userIds }: ParsedRequest<'getModeratedUsers'>,
): Promise<ApiResponse<'getModeratedUsers'>> {
  return runReadOnlyTransaction(context.database, async (transaction) => ({
    users: await readModeratedUsers(context, transaction, userIds),
  }));
}

/** `email` finds the suspended accounts of a mailbox, for an appeal. It finds no other account, so it does not reveal who is a user. */
export async function listSuspendedUsers(
  context: ServerContext,
  { email, cursor }: ParsedRequest<'listSuspendedUsers'>,
): Promise<ApiResponse<'listSuspendedUsers'>> {
  const { database } = context;
  if (email !== undefined) {
    return runReadOnlyTransaction(database, async (transaction) => {
      const { users } = await readMailbox(context, transaction, createEmailIdentity(context, email));
      const userIds = users.filter(({ status }) => status === 'suspended').map(({ id }) => id);
      return { users: await readModeratedUsers(context, transaction, userIds), nextCursor: null };
    });
  }
  let query = getUsers(database).where('status', '==', 'suspended').orderBy(FieldPath.documentId());
  if (cursor !== null) query = query.startAfter(cursor);

  // The extra document shows whether another page exists.
  const { docs } = await query.limit(SAFETY_LIST_PAGE_SIZE + 1).get();
  const userIds = docs.slice(0, SAFETY_LIST_PAGE_SIZE).map(({ id }) => id);
  const { users } = await getModeratedUsers(context, { userIds });
  return { users, nextCursor: docs.length > userIds.length ? (userIds.at(-1) ?? null) : null };
}

/** Signs only a report's copy, or media that is flagged or hidden. No other media of a chat is open to a moderator. */
export async function getEvidenceUrl(
  context: ServerContext,
  { mediaKey }: ParsedRequest<'getEvidenceUrl'>,
): Promise<ApiResponse<'getEvidenceUrl'>> {
  const { database, now } = context;
  const [mediaSnapshot, flags, hiddenContent] = await Promise.all([
    getMedia(database).doc(mediaKey).get(),
    getPendingContent(database).where('mediaKey', '==', mediaKey).limit(1).get(),
    getHiddenContent(database).where('mediaKey', '==', mediaKey).limit(1).get(),
  ]);
  const media = mediaSnapshot.data();
  const isEvidence = media?.uploaderId === null || !flags.empty || !hiddenContent.empty;
  if (!isMediaAvailable(media, now) || !isEvidence) throw createMediaUnavailableError(mediaKey);
  return { path: createMediaPath(context, mediaKey, 'moderator') };
}
